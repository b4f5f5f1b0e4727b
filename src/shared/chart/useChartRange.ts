import { useEffect, useMemo, useState } from 'react'
import { useToday } from '@/shared/device'
import { instantsOf, lastDays } from '@/shared/lib'
import { useRecords, type LogKind, type Stored } from '@/shared/records'

const OPENING_DAYS = 30

export const RANGES = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: Infinity, label: 'All' },
]

/** `from` is the range's first instant, or nothing for All. It has no end, so a clock set back hides no entry. */
export function useChartRange() {
  const today = useToday()
  const [days, setDays] = useState(OPENING_DAYS)
  const from = useMemo(() => (days === Infinity ? undefined : instantsOf(lastDays(days, today)).from), [days, today])
  return { days, setDays, from, today }
}

/** For a row that opens a chart: reads its opening range once the row is drawn, so that the chart needs no wait. */
export function useChartAhead<T extends Stored>(log: LogKind<T>, parentId: string | undefined) {
  const records = useRecords()
  const { from } = useChartRange()
  useEffect(() => {
    if (parentId) {
      records.readLog(log, { parentIds: [parentId], from })
    }
  }, [records, log, parentId, from])
}
