import { countDoses, isScheduled, type DoseRow, type Plan } from '@/entities/medication'
import { describeTotal } from '@/entities/recent-use'
import { t } from '@/shared/i18n'
import { Note, Tiles } from '@/shared/ui'

export function MonthFigures({ plan, rows, now }: { plan: Plan; rows: readonly DoseRow[]; now: number }) {
  const { taken, skipped, unmarked } = countDoses(rows, now)
  const takenRows = rows.filter(({ logged }) => logged?.taken)
  const total = describeTotal(takenRows.map(({ amount }) => amount))
  const days = new Set(takenRows.map(({ day }) => day)).size
  const others = isScheduled(plan)
    ? [
        { label: t('doses.tileSkipped'), figure: skipped },
        { label: t('doses.notMarked'), figure: unmarked },
      ]
    : [
        { label: t('doses.tileDays', { count: days }), figure: days },
        ...(total ? [{ label: t('doses.tileTotal'), figure: total }] : []),
      ]
  return (
    <>
      <Tiles tiles={[{ label: t('doses.tileTaken'), figure: taken }, ...others]} />
      <Note>{unmarked > 0 && t('doses.unmarkedHint')}</Note>
    </>
  )
}
