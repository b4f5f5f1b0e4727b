import {
  cycleOf,
  cycleStart,
  cyclesToDelay,
  MEDICATION_LIMITS,
  medications,
  type Medication,
} from '@/entities/medication'
import { useToday } from '@/shared/device'
import type { Form } from '@/shared/forms'
import { addDays, formatDay, joinParts, typed } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { PickerField, SwitchRow, TextField } from '@/shared/ui'
import { companionsFor, type ChangeValues } from './changeForm'

export function DelayFields({ form, medication }: { form: Form<ChangeValues>; medication: Medication }) {
  const { values } = form
  const inCycles = cycleOf(medication) !== undefined
  const days = typed.wholeNumber(1, MEDICATION_LIMITS.days).safeParse(values.days).data
  const companions = companionsFor(medication, useAll(medications), values)

  const options = cyclesToDelay(medication, useToday()).map(({ cycle, start }) => ({
    value: cycle,
    label: inCycles ? `Cycle ${cycle}, from ${formatDay(start, 'full')}` : formatDay(start, 'full'),
  }))

  const describeMove = ({ stopDate }: Medication, start: string) =>
    joinParts(
      [
        days
          ? `Moves from ${formatDay(start, 'full')} to ${formatDay(addDays(start, days), 'full')}, and later ones follow.`
          : `Due on ${formatDay(start, 'full')}.`,
        stopDate && `The stop date stays ${formatDay(stopDate)}.`,
      ],
      ' ',
    )

  return (
    <>
      <PickerField label={inCycles ? 'Cycle to delay' : 'Dose to delay'} options={options} {...form.field('cycle')} />
      <TextField
        label='Days of delay'
        inputMode='numeric'
        hint={describeMove(medication, cycleStart(medication, values.cycle))}
        {...form.field('days')}
      />
      {companions.map(({ medication: other, start, chosen }) => (
        <SwitchRow
          key={other.id}
          label={`Also delay ${other.name}`}
          hint={describeMove(other, start)}
          value={chosen}
          onChange={next => form.set({ together: { ...values.together, [other.id]: next } })}
        />
      ))}
    </>
  )
}
