export {
  chosenCycles,
  cycleOn,
  dayOfCycle,
  endOfCycle,
  holdsMadeUp,
  placeFrom,
  runsInCycles,
  type CyclePlace,
  type Cycles,
} from './cycles'
export { readCycleDays, readCycles, writeCycles, writeNumbers } from './numberLists'
export { countUpTo, cycleDaySchema, RECURRENCE_LIMITS, recurrences, runsFrom } from './recurrence'
export type { CalendarRecurrence, CycleRecurrence } from './recurrence'
export {
  covers,
  daysOf,
  firstDayOf,
  firstDays,
  lastDayOf,
  singleDay,
  within,
  without,
  type Run,
  type Span,
} from './runs'
export { seriesAt } from './series'
export { spanOfDays } from './spanOfDays'
export { MonthGrid } from './ui/MonthGrid'
export { WeekdaysField } from './ui/WeekdaysField'
