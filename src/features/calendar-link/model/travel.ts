import { calendarLinks } from '@/entities/calendar-event'
import { allPlans, dosesBetween, isTimed, lastDoseDay, nextDoseDay, type Plan } from '@/entities/medication'
import { isUnreadable, reminderSettings, saveReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { addDays, dayNumberOf, dayOf, formatTime, sortBy, timeOf } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { instantIn, offsetIn, placeOfZone } from '@/shared/zones'
import { CALENDAR_SOURCES, stillRings } from './linkState'

/** The medications whose doses ring, from the app or from the calendar. */
function ringingPlans({ records, device }: Services): Plan[] {
  const now = device.clock.now()
  const { notifies } = records.single(reminderSettings)
  const hasTimes = ({ lines }: Plan) => lines.some(line => isTimed(line) && line.until > dayNumberOf(dayOf(now)))
  const rings = ({ id, medication }: Plan) => {
    const link = records.get(calendarLinks, id)
    return (notifies && !medication.atClinic) || (link && stillRings(link, now))
  }
  return notifies || records.all(calendarLinks).length > 0 ? allPlans(records).filter(hasTimes).filter(rings) : []
}

const showSameTime = (one: string, other: string, now: number) => offsetIn(one, now) === offsetIn(other, now)

/** Notes the zone in which doses ring, so that a journey can be told from it. */
export async function noteDoseZone(services: Services) {
  const { records, device } = services
  const [here, plans] = [device.clock.timeZone(), ringingPlans(services)]
  const before = records.single(reminderSettings)
  const home = before.doseZone ?? plans.flatMap(({ id }) => records.get(calendarLinks, id)?.written?.timeZone ?? [])[0]
  const away = plans.length > 0 && home !== undefined && !showSameTime(home, here, device.clock.now())
  const next = away
    ? { doseZone: home, keptIn: before.keptIn }
    : { doseZone: plans.length > 0 ? here : undefined, keptIn: undefined }
  if (
    (next.doseZone !== before.doseZone || next.keptIn !== before.keptIn) &&
    !isUnreadable(records, CALENDAR_SOURCES)
  ) {
    await saveReminderSettings(records, next)
  }
}

export interface Journey {
  home: string
  here: string
  /** The user has chosen to stay on home time. */
  kept: boolean
  /** What a move to local time would leave between each medication's last dose and its next. Shortest first. */
  gaps: { name: string; gap: number; usual: number; alreadyPast: boolean; ringsAgain: boolean }[]
}

/** Nothing while doses ring by the phone's own clock. */
export function journeyOf(services: Services): Journey | undefined {
  const { clock } = services.device
  const { doseZone: home, keptIn } = services.records.single(reminderSettings)
  const [here, now] = [clock.timeZone(), clock.now()]
  if (!home || showSameTime(home, here, now)) {
    return undefined
  }
  // No two zones are further apart than this.
  const [earlier, later] = [addDays(dayOf(now), -2), addDays(dayOf(now), 2)]
  const gaps = ringingPlans(services).flatMap(plan => {
    const range = { from: lastDoseDay(plan, earlier) ?? earlier, to: nextDoseDay(plan, later) ?? later }
    const doses = dosesBetween(plan, range).flatMap(({ day, time }) =>
      time ? { atHome: instantIn(home, { day, time }), moved: instantIn(here, { day, time }) } : [],
    )
    const [last, next] = [doses.findLast(({ atHome }) => atHome <= now), doses.find(({ atHome }) => atHome > now)]
    if (!last || !next) {
      return []
    }
    const { name } = plan.medication
    return {
      name,
      gap: next.moved - last.atHome,
      usual: next.atHome - last.atHome,
      alreadyPast: next.moved <= now,
      ringsAgain: last.moved > now,
    }
  })
  return { home, here, kept: keptIn === here, gaps: sortBy(gaps, ({ gap }) => gap) }
}

const EXAMPLE_TIME = '08:00'

export function describeHomeTime(home: string, today: string): string {
  const here = timeOf(instantIn(home, { day: today, time: EXAMPLE_TIME }))
  return t('calendar.onHomeTime', { place: placeOfZone(home), there: formatTime(EXAMPLE_TIME), here: formatTime(here) })
}
