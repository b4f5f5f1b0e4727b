import { useState } from 'react'
import { formatAmount, type DoseRow } from '@/entities/medication'
import { useDevice } from '@/shared/device'
import { formatDay, instantAt, isoOf, joinParts, timeOf, typed } from '@/shared/lib'
import { Button, InstantField, Note, Sheet, Text, type Close } from '@/shared/ui'
import type { Outcome } from '../model/markDose'
import { describeMark, describeSlot } from '../model/words'

export function DoseSheet({ row, onClose }: { row: DoseRow; onClose: Close<Outcome> }) {
  const { clock } = useDevice()
  const { plan: medication, day, amount, slot: dose, logged: mark } = row
  const [takenAt, setTakenAt] = useState(
    () => mark?.taken?.at ?? isoOf(Math.min(clock.now(), instantAt(day, dose?.time ?? timeOf(clock.now())))),
  )
  const error = typed.pastInstant(clock.now()).safeParse(takenAt).error?.issues[0]?.message

  return (
    <Sheet title={medication.medication.name} onClose={onClose}>
      <Text>{joinParts([formatAmount(amount), dose && formatDay(day, 'long'), describeSlot(row)])}</Text>
      <Note>{(dose ?? mark) && describeMark(row)}</Note>
      <Text variant='strong'>When was it taken?</Text>
      <InstantField value={takenAt} onChange={setTakenAt} error={error} />
      <Button
        icon='check'
        label={mark?.taken?.at ? 'Save time' : 'Mark as taken'}
        disabled={Boolean(error)}
        onPress={() => onClose({ takenAt })}
      />
      {dose && (!mark || mark.taken?.at) ? (
        <Button look='outlined' label='Skip this dose' onPress={() => onClose('skipped')} />
      ) : null}
      {mark && (
        <Button
          look='plain'
          tone='danger'
          label={dose ? 'Clear the mark' : 'Remove this dose'}
          onPress={() => onClose('unmarked')}
        />
      )}
    </Sheet>
  )
}
