import { useNow } from '@/shared/device'
import { useLatest } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { DAY, dayOf } from '@/shared/lib'
import { countEntries } from './count'
import { dailyTotals, describeSince } from './series'

const FIRST_LOOK = 10

/** Today's total and the time since the last, in words. Nothing while they are being read. */
export function useTally(counterId: string) {
  const now = useNow()
  const parentIds = [counterId]
  const recent = useLatest(countEntries, { parentIds, within: 2 * DAY })
  const newest = useLatest(countEntries, { parentIds, newest: FIRST_LOOK })
  const onlyNones = newest?.length === FIRST_LOOK && newest.every(({ times }) => times === 0)
  const older = useLatest(countEntries, { parentIds: onlyNones ? parentIds : [] })
  if (!recent || !newest || !older) {
    return undefined
  }

  const total = dailyTotals(recent).find(({ day }) => day === dayOf(now))?.total
  const last = (onlyNones ? older : newest).findLast(({ times }) => times > 0)
  const withoutAny = t(total === 0 ? 'counts.noneToday' : 'counts.nothingToday')
  return {
    total,
    today: total ? t('counts.today', { total }) : withoutAny,
    since: last && describeSince(last, now),
  }
}
