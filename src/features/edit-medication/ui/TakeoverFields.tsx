import type { Plan, Prescription } from '@/entities/medication'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { DayField, Note, Segments, SwitchRow } from '@/shared/ui'
import { changesSince, dependsOnOrigin, type Takeover } from '../model/prescribing'

interface TakeoverFieldsProps {
  plan: Plan
  takeover: Takeover
  prescription: Prescription | undefined
  onChange(changed: Partial<Takeover>): void
}

export function TakeoverFields({ plan, takeover, prescription, onChange }: TakeoverFieldsProps) {
  const changedOn = changesSince(plan, takeover.from, useToday())[0]?.from
  const sinceChanged = changedOn && t('medications.sinceChanged', { day: formatDay(changedOn) })
  return (
    <>
      <DayField
        label={t('medications.newDoseFrom')}
        hint={t('medications.pastStays')}
        value={takeover.from}
        onChange={from => onChange({ from })}
      />
      <Note variant='body'>{sinceChanged}</Note>
      {sinceChanged && (
        <Segments
          label={sinceChanged}
          options={[
            { value: 'replace', label: t('medications.replaceLater') },
            { value: 'keep', label: t('medications.keepLater') },
          ]}
          value={takeover.keepsLater ? 'keep' : 'replace'}
          onChange={choice => onChange({ keepsLater: choice === 'keep' })}
        />
      )}
      {prescription && dependsOnOrigin(prescription.lines) && (
        <SwitchRow
          label={t('medications.countAfresh')}
          hint={t('medications.countAfreshHint')}
          value={takeover.countsAfresh}
          onChange={countsAfresh => onChange({ countsAfresh })}
        />
      )}
    </>
  )
}
