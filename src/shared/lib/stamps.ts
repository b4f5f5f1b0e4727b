import { t } from '@/shared/i18n'
import { DAY, instantAt, isoOf, MINUTE, type Instant } from './days'
import { formatDay, formatNearDay, formatTime } from './formats'

/** When something happened, and how the clock there stood to UTC. */
export interface Stamp {
  at: string
  /** Minutes ahead of UTC. Format 1 did not keep it; such a time is read by the present clock. */
  offset?: number
}

const localOffset = (instant: Instant) => 0 - Math.round(new Date(instant).getTimezoneOffset())

/** An instant, here. */
export function stampAt(instant: Instant): Stamp {
  return { at: isoOf(instant), offset: localOffset(instant) }
}

const wallClock = ({ at, offset = localOffset(at) }: Stamp) => isoOf(Date.parse(at) + offset * MINUTE)

/** The day where it happened. */
export function stampDay(stamp: Stamp): string {
  return wallClock(stamp).slice(0, 10)
}

/** The time of day where it happened. */
export function stampTime(stamp: Stamp): string {
  return wallClock(stamp).slice(11, 16)
}

/** The stamp's offset, when the clock here showed another time at that moment. */
function foreignOffset({ at, offset }: Stamp): number | undefined {
  return offset === localOffset(at) ? undefined : offset
}

/** What a day and time can mean in the zone of `like`: one stamp, or two in the hour that a clock change repeats. */
export function stampsAt(day: string, time: string, like: Stamp): [Stamp, Stamp?] {
  const offset = foreignOffset(like)
  if (offset !== undefined) {
    return [{ at: isoOf(Date.parse(`${day}T${time}:00Z`) - offset * MINUTE), offset }]
  }
  const first = instantAt(day, time)
  const second = stampAt(first + (localOffset(first) - localOffset(first + DAY)) * MINUTE)
  return second.at > isoOf(first) && stampTime(second) === time ? [stampAt(first), second] : [stampAt(first)]
}

function formatOffset(offset: number): string {
  const minutes = Math.abs(offset) % 60
  return `${offset < 0 ? '−' : '+'}${Math.floor(Math.abs(offset) / 60)}${minutes ? `:${minutes}` : ''}`
}

/** Names the zone where it differs from the phone's. */
export function formatStampTime(stamp: Stamp): string {
  const time = formatTime(stampTime(stamp))
  const offset = foreignOffset(stamp)
  return offset === undefined ? time : t('dates.inZone', { time, offset: formatOffset(offset) })
}

/** Given `today`, it says Today or Yesterday where it can. */
export function formatStamp(stamp: Stamp, today?: string): string {
  const day = stampDay(stamp)
  const near = today !== undefined && foreignOffset(stamp) === undefined
  return t('dates.dayAtTime', {
    day: near ? formatNearDay(day, today, 'date') : formatDay(day),
    time: formatStampTime(stamp),
  })
}
