import { AmountFields } from '@/entities/medication'
import type { MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { FieldFrame, Note, Segments, TextField } from '@/shared/ui'

const PERIODS = [
  { value: 'day', label: 'Per day' },
  { value: 'week', label: 'Per week' },
  { value: 'as_needed', label: 'As needed' },
] as const

export function DoseFields({ form, saved }: { form: Form<MedicationValues>; saved: boolean }) {
  const { error, ...period } = form.field('period')
  return (
    <>
      <AmountFields
        form={form}
        hint={saved ? 'Correct a mistake here. For a new dose, use Pause or change.' : undefined}
      />
      <FieldFrame error={error}>
        <Note variant='label'>Frequency</Note>
        <Segments label='Frequency' options={PERIODS} {...period} />
      </FieldFrame>
      {period.value !== 'as_needed' && (
        <TextField label={`Times per ${period.value}`} inputMode='numeric' {...form.field('timesPerPeriod')} />
      )}
    </>
  )
}
