import type { Prescription } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { DayField, SwitchRow } from '@/shared/ui'
import { dependsOnOrigin, type Takeover } from '../model/prescribing'

interface TakeoverFieldsProps {
  takeover: Takeover
  prescription: Prescription | undefined
  onChange(changed: Partial<Takeover>): void
}

export function TakeoverFields({ takeover, prescription, onChange }: TakeoverFieldsProps) {
  return (
    <>
      <DayField
        label={t('medications.newDoseFrom')}
        hint={t('medications.pastStays')}
        value={takeover.from}
        onChange={from => onChange({ from })}
      />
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
