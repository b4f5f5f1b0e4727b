import { currentLanguage, currentRegion, t } from '@/shared/i18n'
import { dayNumberOf, dayOf, timeOf, type Instant } from './days'

const DAY_STYLES = {
  /** 22 Mar 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon 22 Mar 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Monday 22 March 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Mon */
  shortWeekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>

type DayStyle = keyof typeof DAY_STYLES

const formatters = new Map<string, Intl.DateTimeFormat>()

function formatterOf(style: DayStyle, withYear: boolean) {
  const locale = `${currentLanguage()}-${currentRegion().country}`
  const key = `${locale}/${style}/${withYear}`
  // A formatter keeps the zone it was made in. Bare days read as UTC stay right after travel.
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, {
      ...DAY_STYLES[style],
      ...(!withYear && { year: undefined }),
      calendar: 'gregory',
      timeZone: 'UTC',
    })
  formatters.set(key, formatter)
  return formatter
}

/** The month is always named, so that no date can be read two ways. */
export function formatDay(day: string, style: DayStyle = 'date'): string {
  return formatterOf(style, true).format(Date.parse(day))
}

/** Leaves the year out only when it is this year. */
export function formatBriefDay(day: string, today: string, style: DayStyle = 'date'): string {
  return formatterOf(style, day.slice(0, 4) !== today.slice(0, 4)).format(Date.parse(day))
}

const NEAR_DAYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const

/** Today, Yesterday or Tomorrow, and otherwise the date. */
export function formatNearDay(day: string, today: string, style: DayStyle = 'full'): string {
  const near = NEAR_DAYS[dayNumberOf(day) - dayNumberOf(today) + 1]
  return near ? t(near) : formatDay(day, style)
}

/** 1 is Monday and 7 is Sunday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday' = 'weekday'): string {
  // 2024 began on a Monday.
  return formatDay(`2024-01-0${weekday}`, style)
}

/** `HH:mm` on the phone's clock. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2))
  return currentRegion().uses24Hours
    ? time
    : t(hour < 12 ? 'dates.am' : 'dates.pm', { time: `${hour % 12 || 12}${time.slice(2)}` })
}

/** By the clock where the phone is now. For something that happened, use `formatStamp`. */
export function formatInstant(instant: Instant, style: DayStyle = 'date'): string {
  return t('dates.dayAtTime', { day: formatDay(dayOf(instant), style), time: formatTime(timeOf(instant)) })
}

export function formatNearInstant(instant: Instant, today: string, style: DayStyle = 'date'): string {
  return t('dates.dayAtTime', { day: formatNearDay(dayOf(instant), today, style), time: formatTime(timeOf(instant)) })
}

/** Never grouped: 1,500 is one and a half in much of the world. */
export function formatNumber(value: number, decimals?: number): string {
  const mark = currentRegion().decimalMark === ',' ? ',' : '.'
  return (decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', mark)
}
