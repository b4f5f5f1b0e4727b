import { describeSchedule, DoseTimesField, SchedulePreview, WeekdaysField, type Regimen } from '@/entities/medication'
import { timeSlotsOf, withPattern, type MedicationValues } from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import type { Form } from '@/shared/forms'
import { Fold, Note, PickerField, TextField, type Option } from '@/shared/ui'

const FIELDS = ['times', 'weekdays', 'every', 'cycleLength', 'doseDays', 'cycles'] as const

export function ScheduleFields({ form, regimen }: { form: Form<MedicationValues>; regimen: Regimen | undefined }) {
  const today = useToday()
  const { values } = form
  const { pattern } = values

  const patterns: Option<typeof pattern>[] = [
    { value: 'plain', label: values.period === 'day' ? 'Every day' : 'No set days' },
    { value: 'weekdays', label: 'Days of the week' },
    { value: 'interval', label: 'Every few days', detail: 'Counted from the start date' },
    { value: 'cycle', label: 'In cycles', detail: 'Days with doses, then rest days' },
  ]

  return (
    <Fold
      icon='clock'
      label='Schedule'
      detail={regimen?.schedule ? describeSchedule(regimen, today) : 'Optional: times, weekdays or cycles'}
      wanted={FIELDS.some(name => form.errors[name])}
    >
      <PickerField
        label='Which days'
        options={patterns}
        value={pattern}
        onChange={next => form.set(withPattern(values, next))}
      />
      {pattern === 'weekdays' && <WeekdaysField {...form.field('weekdays')} />}
      {pattern === 'interval' && <TextField label='Every how many days' inputMode='numeric' {...form.field('every')} />}
      {pattern === 'cycle' && (
        <>
          <TextField
            label='Days in a cycle'
            hint='Rest days included.'
            inputMode='numeric'
            {...form.field('cycleLength')}
          />
          <TextField
            label='Days with doses'
            hint='Such as 1-14, or 1, 8, 15. The start date is day 1.'
            autoCorrect={false}
            {...form.field('doseDays')}
          />
          <TextField
            label='Number of cycles'
            hint='Leave empty for no end.'
            inputMode='numeric'
            {...form.field('cycles')}
          />
        </>
      )}
      <DoseTimesField {...form.field('times')} value={timeSlotsOf(values)} />
      {regimen ? (
        <SchedulePreview regimen={regimen} />
      ) : (
        <Note>Once the dose, start date and schedule are complete, they are shown here for you to check.</Note>
      )}
    </Fold>
  )
}
