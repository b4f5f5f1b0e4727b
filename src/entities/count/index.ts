export { COUNT_LIMITS, countEntries, counterName, counterNames, counters } from './model/count'
export type { CountEntry, Counter } from './model/count'
export { countSeries, dailyTotals, describeSince, describeTimes } from './model/series'
export { useTally } from './model/useTally'
