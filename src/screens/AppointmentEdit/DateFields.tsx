import { CourseField } from '@/entities/course'
import { fieldsOf, REPEATS, type AppointmentValues } from '@/features/plan-appointment'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { WeekdaysField } from '@/shared/recurrence'
import { Columns, DayField, PickerField, Segments, TextField, TimeField } from '@/shared/ui'

interface DateFieldsProps {
  form: Form<AppointmentValues>
  /** Offers to keep a series that has no rule. */
  listed: boolean
  /** How many sessions have passed. */
  held: number
}

export function DateFields({ form, listed, held }: DateFieldsProps) {
  const { often } = form.values
  const asks = fieldsOf(form.values)
  const repeats = listed ? (['listed', ...REPEATS] as const) : REPEATS
  const firstDate = often === 'once' ? t('dates.date') : t('appointments.firstDate')

  return (
    <>
      <Columns>
        {asks.day && <DayField label={held > 0 ? t('appointments.nextDate') : firstDate} {...form.field('day')} />}
        <TimeField label={t('dates.time')} {...form.field('time')} onClear={() => form.set({ time: undefined })} />
      </Columns>
      <PickerField
        label={t('appointments.repeats')}
        options={repeats.map(value => ({ value, label: t(`appointments.repeat.${value}`) }))}
        {...form.field('often')}
      />
      {asks.weekdays && <WeekdaysField {...form.field('weekdays')} />}
      {(often === 'days' || often === 'weeks' || often === 'months') && (
        <TextField label={t(`schedule.every.${often}`)} inputMode='numeric' {...form.field('every')} />
      )}
      {asks.count && (
        <TextField
          label={t('appointments.count')}
          hint={held > 0 ? t('appointments.countHint', { count: held }) : undefined}
          inputMode='numeric'
          {...form.field('count')}
        />
      )}
      {asks.course && (
        <>
          <CourseField {...form.field('courseId')} />
          <Segments
            label={t('appointments.inCycleField')}
            options={(['before', 'on'] as const).map(value => ({ value, label: t(`appointments.inCycle.${value}`) }))}
            {...form.field('inCycle')}
          />
          {asks.daysBefore && (
            <TextField label={t('appointments.daysBefore')} inputMode='numeric' {...form.field('daysBefore')} />
          )}
          {asks.cycleDays && (
            <TextField
              label={t('appointments.cycleDays')}
              hint={t('appointments.cycleDaysHint')}
              {...form.field('cycleDays')}
            />
          )}
          <TextField label={t('schedule.cycles')} hint={t('schedule.cyclesHint')} {...form.field('cycles')} />
        </>
      )}
    </>
  )
}
