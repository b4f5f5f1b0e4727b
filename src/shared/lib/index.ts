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
export { plainDigits } from './digits'
export { explain, explained, ExplainedError } from './ExplainedError'
export {
  formatBriefDay,
  formatDay,
  formatInstant,
  formatNearDay,
  formatNearInstant,
  formatNumber,
  formatTime,
  formatWeekday,
} from './formats'
export { escapeHtml } from './html'
export { groupBy, numbersFrom, sortBy, toggled } from './lists'
export { doubtIn, numberToText, readNumber, splitUnit, visibleNumber } from './numbers'
export { dialUrlOf } from './phoneNumber'
export { createQueue } from './queue'
export { formatStamp, formatStampTime, stampAt, stampDay, stampsAt, stampTime, type Stamp } from './stamps'
export { isMadeAfter, newId, stored } from './storedFields'
export { capitalised, fold, joinParts, listInWords, tidy } from './text'
export { PHONE_LIMIT, typed } from './typedFields'
export { useProvided } from './useProvided'
