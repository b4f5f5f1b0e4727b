import * as z from 'zod'
import { PLAN_LIMITS, TREATMENT_TYPES, treatments } from '@/entities/care-plan'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { typed } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, OptionalDayField, Segments, TextField } from '@/shared/ui'

const STATUSES = [
  { value: 'planned', label: 'Planned' },
  { value: 'had', label: 'Had' },
] as const

export function TreatmentEditScreen({ route }: ScreenProps<'TreatmentEdit'>) {
  const records = useRecords()
  const [id, treatment] = useEdited(treatments, route.params.id, ['New treatment', 'Edit treatment'])
  const {
    type = 'surgery',
    status = 'planned',
    name = '',
    place = '',
    notes = '',
    startDate,
    endDate,
  } = treatment ?? {}

  const form = useForm({
    initial: { type, status, name, place, notes, startDate, endDate },
    rules: ({ values }) =>
      z
        .object({
          name: typed.text(PLAN_LIMITS.line, 'Say what the treatment is.'),
          endDate: typed.optionalDayFrom(values.startDate, 'The end date cannot be before the start date.'),
          place: typed.optionalText(PLAN_LIMITS.line),
          notes: typed.optionalText(PLAN_LIMITS.notes),
        })
        .transform(clean => ({ ...values, ...clean })),
    save: clean => records.change(change => change.put(treatments, { id, ...clean })),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Segments label='Kind of treatment' options={TREATMENT_TYPES} {...form.field('type')} />
      <TextField label='Name' hint='What is done, and to which part of the body.' {...form.field('name')} />
      <Segments label='Planned or had' options={STATUSES} {...form.field('status')} />
      <OptionalDayField label='Start date' {...form.field('startDate')} />
      <OptionalDayField label='End date' {...form.field('endDate')} />
      <TextField label='Where, and by whom' {...form.field('place')} />
      <TextField label='Notes' multiline {...form.field('notes')} />
      <SaveButton form={form} done='Treatment saved' />
      {treatment && (
        <DeleteButton
          form={form}
          question='Delete this treatment?'
          done='Treatment deleted'
          onDelete={() => records.remove(treatments, treatment)}
        />
      )}
    </FormPage>
  )
}
