import { lastDoseDay, rhythmOf, type Regimen } from '@/entities/medication'
import type { MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { addDays, formatDay, joinParts } from '@/shared/lib'
import { OptionalDayField } from '@/shared/ui'

export function DateFields({ form, regimen }: { form: Form<MedicationValues>; regimen: Regimen | undefined }) {
  const { startDate, stopDate } = form.values
  const dayBefore = stopDate && stopDate > (startDate ?? '') ? addDays(stopDate, -1) : undefined
  const last = dayBefore && startDate && regimen && rhythmOf(regimen) ? lastDoseDay(regimen) : dayBefore
  const hint = joinParts(
    ['The first day without this medication.', last && `Last day with a dose: ${formatDay(last, 'full')}.`],
    ' ',
  )

  return (
    <>
      <OptionalDayField label='Start date' {...form.field('startDate')} />
      <OptionalDayField label='Stop date' hint={hint} {...form.field('stopDate')} />
    </>
  )
}
