import type { ReactNode } from 'react'
import { planOf, SchedulePreview, type Plan } from '@/entities/medication'
import {
  amendMedication,
  amendmentRules,
  dosesToDelay,
  type Amendment,
  type AmendmentValues,
} from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { addDays, formatDay } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { DayField, FormPage, OptionalDayField, PickerField, TextField } from '@/shared/ui'

interface AmendmentFormProps {
  kind: Amendment
  plan: Plan
  lastTaken: string
  heading: ReactNode
}

export function AmendmentForm({ kind, plan, lastTaken, heading }: AmendmentFormProps) {
  const services = useServices()
  const today = useToday()
  const delayable = dosesToDelay(plan, today, lastTaken)
  const initial: AmendmentValues = {
    from: today,
    until: undefined,
    due: (delayable.find(({ day }) => day >= today) ?? delayable[0])?.due,
    days: '',
    reason: '',
  }
  const form = useForm({
    initial,
    rules: ({ values }) => amendmentRules(kind, plan, { values, today }),
    save: amended => amendMedication(services, amended),
  })
  const { values } = form
  const amended = amendmentRules(kind, plan, { values, today }).safeParse(values).data
  const delayed = delayable.find(({ due }) => due === values.due)?.day ?? today
  const shownDay = kind === 'delay' ? addDays(delayed, amended?.delays.at(-1)?.days ?? 0) : values.from

  return (
    <FormPage failedChecks={form.failedChecks}>
      {heading}
      {kind === 'delay' ? (
        <>
          <PickerField
            label={t('medications.doseToDelay')}
            options={delayable.map(({ due, day }) => ({
              value: due as string | undefined,
              label: formatDay(day, 'full'),
            }))}
            {...form.field('due')}
          />
          <TextField
            label={t('medications.daysOfDelay')}
            hint={amended && t('medications.movesTo', { day: formatDay(shownDay, 'full') })}
            inputMode='numeric'
            {...form.field('days')}
          />
        </>
      ) : (
        <DayField
          label={t(kind === 'resume' ? 'medications.firstDayBack' : 'medications.firstDayWithout')}
          hint={t('medications.pastStays')}
          {...form.field('from')}
        />
      )}
      {kind === 'pause' && (
        <OptionalDayField
          label={t('medications.firstDayBack')}
          hint={t('medications.pauseHint')}
          {...form.field('until')}
        />
      )}
      {(kind === 'pause' || kind === 'delay') && (
        <TextField label={t('medications.reason')} {...form.field('reason')} />
      )}
      {amended && <SchedulePreview plan={planOf(amended, plan.context)} on={shownDay} />}
      <SaveButton form={form} done={t('medications.changeSaved')} />
    </FormPage>
  )
}
