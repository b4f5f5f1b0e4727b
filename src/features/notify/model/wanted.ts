import { appointments, bookingsBetween, hasPassed, keptSessions } from '@/entities/appointment'
import { courses } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import {
  allPlans,
  doseLog,
  doseRows,
  isStopped,
  isTimed,
  medications,
  nextDoseDay,
  type DoseRow,
} from '@/entities/medication'
import { doseZoneOf, reminderSettings } from '@/entities/reminder'
import { refillNotices, supplies } from '@/entities/supply'
import { symptomEntries } from '@/entities/symptom'
import { addDays, DAY, dayOf, daysBetween, instantAt, isoOf, numbersFrom, sortBy, type DayRange } from '@/shared/lib'
import type { RecordKind, Records, Services } from '@/shared/records'
import { bookingOccasions, checkInOccasion, doseOccasions, refillOccasions, type Occasion } from './occasions'

/** Without one of these, the plan is not known. */
export const PLAN_KINDS: readonly RecordKind[] = [reminderSettings, medications, courses, appointments]

export const NOTIFICATION_SOURCES = [...PLAN_KINDS, doseLog, doctors, supplies, symptomEntries]

/** Days ahead. The look stops at the first that holds enough, so a busy schedule costs only a week's work. */
const REACHES = [7, 70, 700]
const MIDDAY = '12:00'

const plansAtHome = (records: Records, from: string) =>
  allPlans(records).filter(plan => !plan.medication.atClinic && !isStopped(plan, from) && plan.lines.some(isTimed))

/** The doses that the user takes at a set time, answered or not. */
export async function timedRows(records: Records, range: DayRange): Promise<DoseRow[]> {
  const plans = plansAtHome(records, range.from)
  const logs = await records.readLog(doseLog, { parentIds: plans.map(({ id }) => id), ...range })
  return plans.flatMap(plan => doseRows(plan, logs, range)).filter(({ slot }) => slot?.time)
}

async function checkIns({ records, device }: Services, lastDay: string): Promise<Occasion[]> {
  const { checkInAt } = records.single(reminderSettings)
  if (!checkInAt) {
    return []
  }
  const now = device.clock.now()
  const today = dayOf(now)
  const entries = await records.readLog(symptomEntries, { from: isoOf(instantAt(today)), to: isoOf(now) })
  return numbersFrom(entries.length > 0 ? 1 : 0, daysBetween(today, lastDay)).map(offset =>
    checkInOccasion(addDays(today, offset), checkInAt),
  )
}

async function occasionsIn(services: Services, range: DayRange): Promise<Occasion[]> {
  const { records } = services
  const unanswered = (await timedRows(records, range)).filter(({ logged }) => !logged)
  const booked = records.single(reminderSettings).forAppointments ? records.all(appointments) : []
  return [
    ...doseOccasions(unanswered, doseZoneOf(services)),
    ...bookingsBetween(booked, range)
      .filter(({ session }) => !hasPassed(session, range.from))
      .flatMap(booking => bookingOccasions(booking, records.get(doctors, booking.appointment.doctorId)?.name)),
    ...(await checkIns(services, range.to)),
  ]
}

function goesOnFrom(records: Records, day: string): boolean {
  const { forAppointments, checkInAt } = records.single(reminderSettings)
  return (
    checkInAt !== undefined ||
    plansAtHome(records, day).some(plan => nextDoseDay(plan, day)) ||
    (forAppointments && records.all(appointments).some(each => keptSessions(each).some(kept => kept.day >= day)))
  )
}

/**
 * The occasions of the last day and, if there are so many, more than `enough` to come, in order. `unseenFrom` is set
 * when the plan goes on beyond them.
 */
export async function wantedOccasions(services: Services, enough: number) {
  const { records, device } = services
  const now = device.clock.now()
  const notices = records.single(reminderSettings).forRefills ? await refillNotices(records, now) : []
  const refills = notices.flatMap(notice =>
    refillOccasions(notice, records.get(medications, notice.medicationId)?.name ?? ''),
  )
  let occasions: Occasion[] = []
  let lastDay = ''
  for (const reach of REACHES) {
    if (occasions.filter(({ at }) => at > now).length <= enough) {
      lastDay = addDays(dayOf(now), reach)
      // Wider than the instants kept, since a dose on home time may belong to another day.
      const found = await occasionsIn(services, { from: addDays(dayOf(now), -2), to: addDays(lastDay, 2) })
      const end = instantAt(lastDay, MIDDAY)
      occasions = [...found, ...refills].filter(({ at }) => at > now - DAY && at < end)
    }
  }
  return {
    occasions: sortBy(occasions, ({ at }) => at),
    unseenFrom: goesOnFrom(records, lastDay) ? instantAt(lastDay, MIDDAY) : undefined,
  }
}
