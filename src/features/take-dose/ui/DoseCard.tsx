import { countDoses, formatAmount, type DoseRow } from '@/entities/medication'
import { joinParts } from '@/shared/lib'
import { IconButton, Note, RecordCard, Text } from '@/shared/ui'
import { describeMark, describeSlot } from '../model/words'
import { TimeRing } from './TimeRing'
import { useDoseActions } from './useDoseActions'

interface DoseCardProps {
  row: DoseRow
  now: number
  /** The tick marks it as taken now. Otherwise the tick asks when. */
  current?: boolean
}

export function DoseCard({ row, now, current }: DoseCardProps) {
  const { takeNow, open } = useDoseActions()
  const { plan: medication, amount, slot: dose, logged: mark } = row
  const which = joinParts([medication.medication.name, describeSlot(row)], ' ')

  const tick = (
    <IconButton
      icon={mark && !mark.taken?.at ? 'minus' : 'check'}
      look={mark?.taken?.at ? 'filled' : 'hollow'}
      color='quiet'
      label={mark ? `Change ${which}` : `Mark ${which} as taken`}
      onPress={() => (current && !mark ? takeNow(row) : open(row))}
    />
  )

  return (
    <RecordCard
      testID='dose'
      accent={Boolean(mark?.taken?.at)}
      leading={<TimeRing time={dose?.time} due={Boolean(current) && countDoses([row], now).unmarked > 0} />}
      control={tick}
      onPress={() => open(row)}
    >
      {current && <Text variant='strong'>{medication.medication.name}</Text>}
      <Text>{joinParts([formatAmount(amount), !dose?.time && describeSlot(row)])}</Text>
      <Note variant='label' color={mark?.taken?.at ? 'brand' : 'quiet'}>
        {describeMark(row)}
      </Note>
    </RecordCard>
  )
}
