import { countEntries, counterName, counters, dailyTotals, describeSince, describeTimes } from '@/entities/count'
import type { Plan } from '@/entities/medication'
import { formatResult, testName, useLatestBloodCount } from '@/entities/result'
import { describeSeverity, symptomEntries, symptomName, useSymptomTypes, type SymptomEntry } from '@/entities/symptom'
import type { Hue } from '@/shared/appearance'
import { useNow } from '@/shared/device'
import { happenedBy, stampOf } from '@/shared/entries'
import { t } from '@/shared/i18n'
import {
  dayOf,
  formatDay,
  formatNearDay,
  formatStamp,
  groupBy,
  instantsOf,
  joinParts,
  lastDays,
  sortBy,
} from '@/shared/lib'
import { useAll, useLog } from '@/shared/records'
import type { ListGroup } from '@/shared/ui'

/** Something to read out to the team. */
export interface ReportRow {
  id: string
  hue: Hue
  title: string
  text: string
  lines: (string | false | undefined)[]
  /** A medication with no set days, whose recent use is added. */
  unscheduled?: Plan
}

type LogQuery = Parameters<typeof useLog>[1]

/** The worst first. One that stayed at 0 is left out. */
function useSymptomRows(query: LogQuery, now: number): ReportRow[] {
  const entries = happenedBy(useLog(symptomEntries, query) ?? [], now)
  const byType = groupBy(entries, ({ symptomTypeId }) => symptomTypeId)
  const when = (entry: SymptomEntry) => formatStamp(stampOf(entry), dayOf(now))
  const rows = useSymptomTypes().flatMap(type => {
    const own = byType.get(type.id) ?? []
    const [latest, worst] = [own.at(-1), sortBy(own, ({ severity }) => severity).at(-1)]
    if (!latest || !worst?.severity) {
      return []
    }
    const earlier = worst !== latest && t('team.worst', { severity: describeSeverity(worst), when: when(worst) })
    return {
      id: type.id,
      hue: 'blue' as const,
      title: symptomName(type),
      text: joinParts([describeSeverity(latest), when(latest)]),
      lines: [latest.notes, earlier && joinParts([earlier, worst.notes])],
      worst: worst.severity,
    }
  })
  return sortBy(rows, ({ worst }) => -worst)
}

function useCountRows(query: LogQuery, now: number): ReportRow[] {
  const entries = happenedBy(useLog(countEntries, query) ?? [], now)
  return useAll(counters).flatMap(counter => {
    const own = entries.filter(({ counterId }) => counterId === counter.id)
    const last = own.findLast(({ times }) => times > 0)
    const days = dailyTotals(own).map(({ day, total }) =>
      t('team.labelled', { label: formatNearDay(day, dayOf(now)), value: describeTimes(total) }),
    )
    return days.length > 0
      ? {
          id: counter.id,
          hue: 'violet' as const,
          title: counterName(counter),
          text: days.reverse().join('\n'),
          lines: [last && describeSince(last, now)],
        }
      : []
  })
}

/** One row for each date, since the tests need not come from one report. */
function useBloodCountRows(): ReportRow[] {
  const byDay = groupBy(useLatestBloodCount() ?? [], ({ result }) => result.day)
  return sortBy([...byDay], ([day]) => -Date.parse(day)).map(([day, found]) => ({
    id: day,
    hue: 'plum',
    title: formatDay(day, 'full'),
    text: found
      .map(({ test, result }) => t('team.labelled', { label: testName(test), value: formatResult(result) }))
      .join('\n'),
    lines: [],
  }))
}

/** The logs are read only once they are `wanted`, so that they never hold up the top of the page. */
export function useRecentLogs(wanted: boolean): ListGroup<ReportRow>[] {
  const now = useNow()
  const query = { ...instantsOf(lastDays(3, dayOf(now))), parentIds: wanted ? undefined : [] }
  const aside = t('team.lastThreeDays')
  return [
    { title: t('team.recentSymptoms'), aside, items: useSymptomRows(query, now) },
    { title: t('team.recentCounts'), aside, items: useCountRows(query, now) },
    { title: t('team.bloodCount'), items: useBloodCountRows() },
  ]
}
