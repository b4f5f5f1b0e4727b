import * as z from 'zod'
import type { DoseRow } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, dayOf, HOUR, instantAt, stampAt, stampDay, stampsAt, stampTime, type Stamp } from '@/shared/lib'
import { isInfrequent } from './infrequent'

/** Until then, a tick on yesterday's last dose means that it is being taken now. */
const NIGHT_HOURS = 4

/** A time this close to a dose is on that dose's side of midnight. */
const CLOSE_HOURS = 6

/** `now` is the moment of saving. Nothing means that the user has yet to say. */
export type When = Stamp | 'now' | undefined

const wallHours = (day: string, time: string) => Date.parse(`${day}T${time}:00Z`) / HOUR

/** By the clock where it was taken. A dose with no time lasts its whole day. */
export function hoursLate({ day, slot }: DoseRow, taken: Stamp): number {
  const late = wallHours(stampDay(taken), stampTime(taken)) - wallHours(day, slot?.time ?? '00:00')
  return slot?.time || late < 0 ? late : Math.max(0, late - 24)
}

/** True when a tick can only mean "taken now". */
export function isCurrent(row: DoseRow, now: number): boolean {
  return row.day === dayOf(now) || (row.day < dayOf(now) && hoursLate(row, stampAt(now)) < NIGHT_HOURS)
}

/** Nothing for a dose with no time, or one whose time has not come. */
export function plannedStamp({ day, slot }: DoseRow, now: number): Stamp | undefined {
  return slot?.time && instantAt(day, slot.time) <= now ? stampAt(instantAt(day, slot.time)) : undefined
}

/** What the time field starts at. A late patch may have gone on at any time since, so there it starts empty. */
export function firstAnswer(row: DoseRow, now: number): When {
  const earlier = isInfrequent(row) ? undefined : plannedStamp(row, now)
  return row.logged?.taken ?? (isCurrent(row, now) ? 'now' : earlier)
}

export const whenRule = (now: number) =>
  z
    .custom<When>()
    .optional()
    .refine(when => when !== undefined, t('doses.chooseTime'))
    .refine(when => typeof when !== 'object' || Date.parse(when.at) <= now, t('input.futureTime'))

/** In days from the dose's own. */
function likelyDays({ day, slot }: DoseRow, time: string): number[] {
  const late = wallHours(day, time) - wallHours(day, slot?.time ?? '00:00')
  if (!slot?.time) {
    return late < CLOSE_HOURS ? [1, 0] : [0]
  }
  if (late >= 24 - CLOSE_HOURS) {
    return [-1, 0]
  }
  if (late <= CLOSE_HOURS - 24) {
    return [1]
  }
  return late < -CLOSE_HOURS ? [1, 0] : [0]
}

/** What a time, picked for a planned dose without a date, can mean. More than one is a question for the user. */
export function stampsMeant(row: DoseRow, time: string, { shown, now }: { shown?: Stamp; now: number }): Stamp[] {
  const days = likelyDays(row, time).map(offset => addDays(row.day, offset))
  if (shown && stampDay(shown) !== row.day) {
    const nudged = Math.abs(wallHours(row.day, time) - wallHours(row.day, stampTime(shown))) <= CLOSE_HOURS
    days.push(...(nudged || Math.abs(hoursLate(row, shown)) > 12 ? [stampDay(shown)] : []))
  }
  return stampsOn([...new Set(days)], time, { shown, now })
}

/** Those that have come. When none has, the first, so that the field can say what is wrong with it. */
export function stampsOn(days: readonly string[], time: string, { shown, now }: { shown?: Stamp; now: number }) {
  const all = days.flatMap(day => stampsAt(day, time, shown ?? stampAt(now))).flatMap(stamp => stamp ?? [])
  const past = all.filter(({ at }) => Date.parse(at) <= now)
  return past.length > 0 ? past : all.slice(0, 1)
}
