import * as z from 'zod'
import { FOLLOW_UP_UNITS, followUps, MOST_REPEAT, PLAN_LIMITS } from '@/entities/care-plan'
import { DoctorField } from '@/entities/doctor'
import { CalendarButton, useCalendar } from '@/features/calendar-link'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { capitalised, typed } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, OptionalDayField, Segments, TextField } from '@/shared/ui'

const UNITS = FOLLOW_UP_UNITS.map(unit => ({ value: unit, label: `${capitalised(unit)}s` }))

export function FollowUpEditScreen({ route }: ScreenProps<'FollowUpEdit'>) {
  const records = useRecords()
  const calendar = useCalendar()
  const [id, followUp] = useEdited(followUps, route.params.id, ['New follow-up', 'Edit follow-up'])
  const { name = '', notes = '', doctorId, repeat, nextDue, lastDone } = followUp ?? {}

  const form = useForm({
    initial: {
      name,
      notes,
      doctorId,
      nextDue,
      lastDone,
      every: String(repeat?.every ?? ''),
      unit: repeat?.unit ?? 'month',
    },
    rules: ({ values, now }) =>
      z.object({
        name: typed.text(PLAN_LIMITS.line, 'Name the test or check-up.'),
        doctorId: z.string().optional(),
        every: typed.when(values.every.trim() !== '', typed.wholeNumber(1, MOST_REPEAT)),
        unit: z.enum(FOLLOW_UP_UNITS),
        nextDue: z.string().optional(),
        lastDone: typed.optionalPastDay(now),
        notes: typed.optionalText(PLAN_LIMITS.notes),
      }),
    save: ({ every, unit, ...fields }) =>
      records.change(change =>
        change.put(followUps, {
          ...change.get(followUps, id),
          id,
          ...fields,
          repeat: every ? { every, unit } : undefined,
        }),
      ),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label='Name' hint='The test or check-up.' {...form.field('name')} />
      <DoctorField label='Who arranges it' {...form.field('doctorId')} />
      <TextField
        label='Repeats every'
        hint='Leave empty if it happens once.'
        inputMode='numeric'
        {...form.field('every')}
      />
      <Segments label='Repeat unit' options={UNITS} {...form.field('unit')} />
      <OptionalDayField label='Next due' {...form.field('nextDue')} />
      <OptionalDayField label='Last done' {...form.field('lastDone')} />
      <TextField label='Notes' multiline {...form.field('notes')} />
      <SaveButton form={form} done='Follow-up saved' onChanged={() => calendar.offerUpdate([id])} />
      <CalendarButton id={id} form={form} />
      {followUp && (
        <DeleteButton
          form={form}
          question='Delete this follow-up?'
          done='Follow-up deleted'
          onDelete={() => records.remove(followUps, followUp).then(() => calendar.offerRemoval([id]))}
        />
      )}
    </FormPage>
  )
}
