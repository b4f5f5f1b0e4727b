export {
  addDays,
  addMonths,
  DAY,
  dayNumberOf,
  dayOf,
  dayOfNumber,
  daysBetween,
  HOUR,
  instantAt,
  instantsOf,
  isoOf,
  lastDays,
  MINUTE,
  monthAround,
  timeOf,
  weekdayOf,
} from './days'
export type { DayRange } from './days'
export { explain, explained, ExplainedError } from './ExplainedError'
export { escapeHtml } from './html'
export { groupBy, numbersFrom, sortBy, toggled } from './lists'
export { numberToText } from './numbers'
export { dialUrlOf } from './phoneNumber'
export { createQueue } from './queue'
export { formatDay, formatInstant, formatNearDay, formatNearInstant, formatNumber, formatTime, REGION } from './region'
export { newId, stored } from './storedFields'
export { capitalised, countOf, fold, joinParts, listInWords, tidy } from './text'
export { PHONE_LIMIT, typed } from './typedFields'
export { useProvided } from './useProvided'
