import { isScheduled, lastDoseDay, type Plan } from '@/entities/medication'
import type { MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { addDays, formatDay, joinParts } from '@/shared/lib'
import { OptionalDayField } from '@/shared/ui'

export function DateFields({ form, plan }: { form: Form<MedicationValues>; plan: Plan | undefined }) {
  const { courseId, startDate, stopDate } = form.values
  const dayBefore = stopDate && stopDate > (startDate ?? '') ? addDays(stopDate, -1) : undefined
  const last = dayBefore && (startDate ?? courseId) && plan && isScheduled(plan) ? lastDoseDay(plan) : dayBefore
  const hint = joinParts(
    [t('medications.stopHint'), last && t('medications.lastDayWithDose', { day: formatDay(last, 'full') })],
    ' ',
  )
  return (
    <>
      <OptionalDayField
        label={t('medications.startDate')}
        hint={courseId && t('medications.startInCourseHint')}
        {...form.field('startDate')}
      />
      <OptionalDayField label={t('medications.stopDate')} hint={hint} {...form.field('stopDate')} />
    </>
  )
}
