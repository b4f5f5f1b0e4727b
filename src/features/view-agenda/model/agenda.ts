import { bookingOf, nextBookings, sessionOrder, type Appointment, type Booking } from '@/entities/appointment'
import { cyclesUpTo, type Timeline } from '@/entities/course'
import { bookingFor, dueDayOf, isDueSoon, type FollowUp } from '@/entities/follow-up'
import { dosesBetween, type Medication, type Plan } from '@/entities/medication'
import { addDays, dayNumberOf, groupBy, sortBy, type DayRange } from '@/shared/lib'
import { covers } from '@/shared/recurrence'

export interface AgendaSources {
  appointments: readonly Appointment[]
  followUps: readonly FollowUp[]
  timelines: readonly Timeline[]
  plans: readonly Plan[]
}

/** The drugs that one course, or one medication outside any course, gives on a day. */
export interface TreatmentDay {
  timeline: Timeline | undefined
  startsCycle: number | undefined
  medications: Medication[]
}

export type AgendaItem = { id: string; day: string } & (
  | { type: 'booking'; booking: Booking }
  | ({ type: 'treatment' } & TreatmentDay)
  | { type: 'followUp'; followUp: FollowUp; awaitsTick?: boolean }
)

const TREATMENT_DAYS_AHEAD = 45
const SHORT_AGENDA = 3

const ofBooking = (booking: Booking): AgendaItem => ({
  type: 'booking',
  id: booking.id,
  day: booking.session.day,
  booking,
})

const inOrder = (items: AgendaItem[]) =>
  sortBy(items, item => (item.type === 'booking' ? sessionOrder(item.booking.session) : item.day))

/** A tablet taken every day for years would colour the whole calendar, so only treatment with an end counts. */
const makesTreatmentDays = ({ medication, timeline, stopDay }: Plan) =>
  medication.atClinic || (medication.cancerTreatment && (timeline || stopDay))

function treatmentDays({ timelines, plans }: AgendaSources, range: DayRange): AgendaItem[] {
  type Part = { day: string; timeline?: Timeline; cycle?: number; medication?: Medication }
  const starts = timelines.flatMap(timeline =>
    cyclesUpTo(timeline, range.to)
      .filter(({ from }) => from >= range.from && !timeline.cycles.holds.some(hold => covers(hold, dayNumberOf(from))))
      .map(({ from, cycle }): Part => ({ day: from, timeline, cycle })),
  )
  const doses = plans
    .filter(makesTreatmentDays)
    .flatMap(plan =>
      dosesBetween(plan, range).map(({ day }): Part => ({ day, timeline: plan.timeline, medication: plan.medication })),
    )
  const groups = groupBy(
    [...starts, ...doses],
    part => `${part.timeline?.course.id ?? part.medication?.id}/${part.day}`,
  )
  return [...groups].flatMap(([id, parts]) =>
    parts.slice(0, 1).map(({ day, timeline, cycle }) => ({
      type: 'treatment' as const,
      id,
      day,
      timeline,
      startsCycle: cycle,
      medications: [...new Set(parts.flatMap(({ medication }) => medication ?? []))],
    })),
  )
}

/** One that is booked shows as its appointment. */
function followUpsDue({ followUps, appointments }: AgendaSources): AgendaItem[] {
  return followUps.flatMap(followUp => {
    const day = dueDayOf(followUp)
    return day && !bookingFor(followUp, appointments) ? { type: 'followUp', id: followUp.id, day, followUp } : []
  })
}

/** Their booking has passed. Until they are ticked, the next one cannot fall due. */
function followUpsToTick({ followUps, appointments }: AgendaSources, today: string): AgendaItem[] {
  return followUps.flatMap(followUp => {
    const day = bookingFor(followUp, appointments)?.session.day ?? today
    return day < today ? { type: 'followUp', id: followUp.id, day, followUp, awaitsTick: true } : []
  })
}

/** Everything in a range of days, in order, cancelled sessions included. */
export function agendaBetween(sources: AgendaSources, range: DayRange): AgendaItem[] {
  const inRange = ({ day }: { day: string }) => day >= range.from && day <= range.to
  const booked = sources.appointments.flatMap(appointment =>
    appointment.sessions.filter(inRange).map(session => ofBooking(bookingOf(appointment, session))),
  )
  return inOrder([...treatmentDays(sources, range), ...followUpsDue(sources).filter(inRange), ...booked])
}

/** False for a day of tablets at home, which the calendar colours but a list of many days leaves out. */
export function isEvent(item: AgendaItem): boolean {
  return (
    item.type !== 'treatment' || item.startsCycle !== undefined || item.medications.some(({ atClinic }) => atClinic)
  )
}

/** The next few things, a series by its next session, and all of today's. Also the follow-ups that need seeing to. */
export function shortAgenda(sources: AgendaSources, week: readonly AgendaItem[], today: string): AgendaItem[] {
  const booked = nextBookings(sources.appointments, today)
  const isBooked = (day: string) =>
    booked.some(({ appointment, session }) => session.day === day && appointment.kind === 'infusion')
  const thisWeek = week.filter(item => item.type === 'treatment' && isEvent(item))
  const later = () => inOrder(treatmentDays(sources, { from: today, to: addDays(today, TREATMENT_DAYS_AHEAD) }))
  const treatment = (thisWeek.length > 0 ? thisWeek : later().filter(isEvent).slice(0, 1)).filter(
    ({ day }) => !isBooked(day),
  )
  const next = inOrder([...treatment, ...booked.map(ofBooking)]).filter(
    ({ day }, index) => index < SHORT_AGENDA || day === today,
  )
  const due = inOrder([
    ...followUpsToTick(sources, today),
    ...followUpsDue(sources).filter(({ day }) => isDueSoon(day, today)),
  ])
  return inOrder([...next, ...due.slice(0, SHORT_AGENDA)])
}
