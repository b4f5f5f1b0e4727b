import { useEffect, useMemo, useState } from 'react'
import { useNow, useToday } from '@/shared/device'
import { addDays, dayOf, instantAt, isoOf, lastDays } from '@/shared/lib'
import { useLog, useRecords, type LogKind, type Stored } from '@/shared/records'
import { daysOfCycles, type Cycle } from './byCycle'
import type { ChartSource } from './source'

export const DAY_RANGES = [7, 30, 90]
const OPENING_DAYS = 30
const ENOUGH_RESULTS = 4

type Range = number | 'all' | 'cycles'

const startOf = (day: string) => isoOf(instantAt(day))

/** The chosen range and its records, oldest first. Until the user chooses, it is one that has the newest. */
export function useChartRange<T extends Stored>(source: ChartSource<T>, cycles: readonly Cycle[]) {
  const { log, parentId, datedByDay } = source
  const now = useNow()
  const today = dayOf(now)
  const parentIds = [parentId]
  const [chosen, setRange] = useState<Range>()

  const newest = useLog(log, { parentIds, to: startOf(addDays(today, 1)), newest: datedByDay ? ENOUGH_RESULTS : 1 })
  const hasNewest = (days: number) => !newest?.[0] || log.timeOf(newest[0]) >= startOf(lastDays(days, today).from)
  const opening = DAY_RANGES.find(days => (datedByDay ? days > OPENING_DAYS : days >= OPENING_DAYS) && hasNewest(days))
  const range = chosen ?? opening ?? 'all'

  const firstDay = typeof range === 'number' ? lastDays(range, today).from : undefined
  const cycleStart = range === 'cycles' ? daysOfCycles(cycles)?.from : undefined
  // A cycle's first day begins earlier for an entry made further east.
  const readFrom = cycleStart ? addDays(cycleStart, -2) : firstDay
  const records = useLog(log, { parentIds, from: datedByDay ? readFrom : readFrom && startOf(readFrom) })

  const present = datedByDay ? today : isoOf(now)
  const pastCount = (records?.findLastIndex(record => log.timeOf(record) <= present) ?? -1) + 1
  const found = useMemo(
    () => records && { past: records.slice(0, pastCount), future: records.slice(pastCount) },
    [records, pastCount],
  )
  return { range, setRange, firstDay, today, found: newest && found }
}

/** For a row that opens a chart: reads its opening range once the row is drawn, so that the chart needs no wait. */
export function useChartAhead<T extends Stored>(log: LogKind<T>, parentId: string | undefined) {
  const records = useRecords()
  const today = useToday()
  useEffect(() => {
    if (parentId) {
      records.readLog(log, { parentIds: [parentId], from: startOf(lastDays(OPENING_DAYS, today).from) })
    }
  }, [records, log, parentId, today])
}

const MONTHS_AHEAD = 72
const MONTHS_AT_A_TIME = 3
const SETTLE_MS = 250

/** Once a chart is on the screen, reads its older months a few at a time, so that All needs no wait and no tap does. */
export function useOlderMonths<T extends Stored>({ log, parentId }: ChartSource<T>) {
  const records = useRecords()
  useEffect(() => {
    let unread: string[] = []
    async function readSome() {
      await Promise.all(unread.splice(-MONTHS_AT_A_TIME).map(month => records.read(log, month)))
      if (unread.length > 0) {
        timer = setTimeout(readSome)
      }
    }
    let timer = setTimeout(() => {
      const months = records.partNames(log).filter(name => name.startsWith(`${parentId}/`))
      unread = months.slice(-MONTHS_AHEAD)
      readSome()
    }, SETTLE_MS)
    return () => {
      unread = []
      clearTimeout(timer)
    }
  }, [records, log, parentId])
}
