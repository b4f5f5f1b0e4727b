import { dayNumberOf, dayOf, timeOf, type Instant } from './days'

const { locale: PHONE_LOCALE } = new Intl.DateTimeFormat().resolvedOptions()

export const REGION = /-([A-Z]{2})\b/.exec(PHONE_LOCALE)?.[1]

// The app's words are English, so months are too, in the region's order. A named month cannot be read two ways.
const DATE_LOCALE = REGION && ['US', 'CA', 'PH'].includes(REGION) ? 'en-US' : 'en-GB'

const DAY_STYLES = {
  /** 22 Mar 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 22 Mar */
  short: { day: 'numeric', month: 'short' },
  /** Monday 22 March */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Mon 22 Mar 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Mar 2027 */
  shortMonth: { month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>

type DayStyle = keyof typeof DAY_STYLES

const dayFormats: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {}

const USES_12_HOURS = /^h1/.test(
  new Intl.DateTimeFormat(PHONE_LOCALE, { hour: 'numeric' }).resolvedOptions().hourCycle ?? '',
)

const DECIMAL_MARK = (0.5).toLocaleString(PHONE_LOCALE).includes(',') ? ',' : '.'

export function formatDay(day: string, style: DayStyle = 'date'): string {
  // A formatter keeps the zone it was made in. Bare days read as UTC stay right after travel.
  dayFormats[style] ??= new Intl.DateTimeFormat(DATE_LOCALE, { ...DAY_STYLES[style], timeZone: 'UTC' })
  return dayFormats[style].format(Date.parse(day))
}

/** Today, Yesterday or Tomorrow, and otherwise the date. */
export function formatNearDay(day: string, today: string, style: DayStyle = 'full'): string {
  return ['Yesterday', 'Today', 'Tomorrow'][dayNumberOf(day) - dayNumberOf(today) + 1] ?? formatDay(day, style)
}

/** `HH:mm` on the region's clock. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2))
  return USES_12_HOURS ? `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}` : time
}

export function formatInstant(instant: Instant, style: DayStyle = 'date'): string {
  return `${formatDay(dayOf(instant), style)} at ${formatTime(timeOf(instant))}`
}

export function formatNearInstant(instant: Instant, today: string, style: DayStyle = 'date'): string {
  return `${formatNearDay(dayOf(instant), today, style)} at ${formatTime(timeOf(instant))}`
}

/** Never grouped: 1,500 is one and a half in much of the world. */
export function formatNumber(value: number, decimals?: number): string {
  return (decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', DECIMAL_MARK)
}
