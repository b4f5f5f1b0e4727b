import { DAY, isoOf, MINUTE } from '@/shared/lib'

// A zone is an IANA name, such as Europe/Berlin.

const formatters = new Map<string, Intl.DateTimeFormat>()

function formatterOf(timeZone: string) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    })
  formatters.set(timeZone, formatter)
  return formatter
}

/** How far a zone's clock is ahead of UTC at an instant, in milliseconds. */
export function offsetIn(zone: string, instant: number): number {
  const numbers = formatterOf(zone).format(instant).split(/\D+/).map(Number)
  const [month = NaN, date = NaN, year = NaN, hour = NaN, minute = NaN] = numbers
  return Date.UTC(year, month - 1, date, hour % 24, minute) - Math.floor(instant / MINUTE) * MINUTE
}

interface WallClock {
  day: string
  time: string
}

export function wallClockIn(zone: string, instant: number): WallClock {
  const shifted = isoOf(instant + offsetIn(zone, instant))
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) }
}

/** As with `instantAt`, a time that a clock change skips moves on by the gap, and one that it repeats is the first. */
export function instantIn(zone: string, { day, time }: WallClock): number {
  const shown = Date.parse(`${day}T${time}:00Z`)
  const [before, after] = [offsetIn(zone, shown - DAY), offsetIn(zone, shown + DAY)]
  const holds = (offset: number) => offsetIn(zone, shown - offset) === offset
  return shown - (before !== after && !holds(before) && holds(after) ? after : before)
}

/** "New York" for America/New_York. */
export function placeOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}
