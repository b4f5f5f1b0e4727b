import { formatAmount, type DoseRow } from '@/entities/medication'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { capitalised, formatStamp, joinParts, type Stamp } from '@/shared/lib'
import { ListRow, Sheet, Text, type Close } from '@/shared/ui'
import { describeAnswer, describeDue } from '../model/words'

function choiceOf(meant: DoseRow, row: DoseRow, today: string) {
  const other = meant !== row
  const leftOpen = other && row.slot && t('doses.leftUnmarked', { dose: describeDue(row, today) })
  if (!meant.slot) {
    return { icon: 'plus-circle', label: t('doses.anExtraDose'), detail: joinParts([leftOpen]) } as const
  }
  const replaces = other && meant.logged && t('doses.replaces', { answer: describeAnswer(meant) })
  return {
    icon: 'clock',
    label: capitalised(describeDue(meant, today)),
    detail: joinParts([other ? formatAmount(meant.amount) : t('doses.sameDose'), replaces, leftOpen], '\n'),
  } as const
}

interface WhichDoseSheetProps {
  row: DoseRow
  taken: Stamp
  meant: readonly DoseRow[]
  onClose: Close<DoseRow>
}

/** Each choice says what it would do to the doses already logged. */
export function WhichDoseSheet({ row, taken, meant, onClose }: WhichDoseSheetProps) {
  const today = useToday()
  return (
    <Sheet title={t('doses.whichDose')} onClose={onClose}>
      <Text>{t('doses.takenWhen', { name: row.plan.medication.name, when: formatStamp(taken, today) })}</Text>
      {meant.map(each => (
        <ListRow key={each.id} {...choiceOf(each, row, today)} onPress={() => onClose(each)} />
      ))}
    </Sheet>
  )
}
