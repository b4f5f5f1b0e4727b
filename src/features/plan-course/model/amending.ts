import * as z from 'zod'
import { comesAfter, COURSE_LIMITS, courseStatus, timelinesOf, type Course, type Timeline } from '@/entities/course'
import { t } from '@/shared/i18n'
import { addDays, dayNumberOf, dayOfNumber, formatDay, numbersFrom, sortBy, typed } from '@/shared/lib'
import { cycleOn, dayOfCycle, placeFrom, type CyclePlace } from '@/shared/recurrence'

const CYCLES_OFFERED = 12

export type CourseAmendment = 'delay' | 'hold' | 'resume' | 'finish'

export const FOLLOWER_CHOICES = ['moveUp', 'keepDates', 'finishToo'] as const

export interface CourseSituation {
  timeline: Timeline
  all: readonly Course[]
  today: string
  /** The last day on which a dose of the course was taken, or empty text. Nothing up to it can move. */
  lastTaken: string
  /** Days up to today whose treatment at the clinic may not have been given, though tablets for it were taken. */
  ungiven?: readonly string[]
}

type DatedPlace = CyclePlace & { day: string }

const dated = ({ cycles }: Timeline, place: CyclePlace): DatedPlace => ({
  ...place,
  day: dayOfNumber(dayOfCycle(cycles, place.cycle, place.cycleDay)),
})

const openHold = ({ holds }: Course) => holds.find(({ until }) => !until)

/** The first place, from a day on, whose doses were not taken. */
function firstUntaken({ timeline, lastTaken, ungiven }: CourseSituation, from: string): DatedPlace {
  const day = lastTaken >= from ? addDays(lastTaken, ungiven?.includes(lastTaken) ? 0 : 1) : from
  return dated(timeline, placeFrom(timeline.cycles, dayNumberOf(day)))
}

/** Whole cycles of which nothing was taken, the rest of the one under way, and a clinic day that was put off. */
export function placesToDelay(situation: CourseSituation): DatedPlace[] {
  const { timeline, today, lastTaken, ungiven = [] } = situation
  const { course, cycles } = timeline
  if (course.finished || openHold(course) || ['finished', 'waiting'].includes(courseStatus(timeline, today))) {
    return []
  }
  const current = Math.max(1, cycleOn(cycles, dayNumberOf(today)))
  const rest = firstUntaken(situation, today)
  const putOff = ungiven.slice(-1).map(day => dated(timeline, placeFrom(cycles, dayNumberOf(day))))
  const untaken = numbersFrom(current, Math.min(cycles.count, current + CYCLES_OFFERED))
    .flatMap(cycle => [
      dated(timeline, { cycle, cycleDay: 1 }),
      ...(cycle === rest.cycle && rest.cycleDay > 1 ? [rest] : []),
    ])
    .filter(({ day }) => day > lastTaken && day !== putOff[0]?.day)
  return sortBy([...putOff, ...untaken], ({ day }) => day)
}

/** Where a held course can pick up on a day. Keeping the planned dates is always possible too. */
export function placesToResume(situation: CourseSituation, day: string): DatedPlace[] {
  const { timeline, today } = situation
  const stopped = firstUntaken(situation, openHold(timeline.course)?.from ?? today)
  const places =
    stopped.cycleDay === 1 ? [stopped] : [dated(timeline, { cycle: stopped.cycle + 1, cycleDay: 1 }), stopped]
  return places.filter(place => place.cycle <= timeline.cycles.count && place.day < day)
}

export function courseAmendments(situation: CourseSituation): CourseAmendment[] {
  const { timeline, today } = situation
  if (timeline.course.finished || courseStatus(timeline, today) === 'finished') {
    return []
  }
  return [
    ...(placesToDelay(situation).length > 0 ? (['delay'] as const) : []),
    openHold(timeline.course) ? 'resume' : 'hold',
    'finish',
  ]
}

export function amendmentValues(situation: CourseSituation) {
  const places = placesToDelay(situation)
  return {
    day: situation.today,
    /** The planned day of the place to delay or to pick up at. For a resumption, empty text keeps the planned dates. */
    place: (places.find(({ day, cycleDay }) => cycleDay === 1 && day >= situation.today) ?? places.at(-1))?.day,
    days: '',
    reason: '',
    followers: 'moveUp' as (typeof FOLLOWER_CHOICES)[number],
    moveAppointments: true,
  }
}

export type AmendmentValues = ReturnType<typeof amendmentValues>

/** Courses as they are to be saved, and the first day that is affected. */
export interface CourseEdit {
  edited: Course[]
  from: string
}

function finished({ timeline, all }: CourseSituation, values: AmendmentValues, reason: string | undefined): Course[] {
  const { id } = timeline.course
  const finish = (course: Course) => ({ ...course, finished: { on: values.day, reason } })
  const later = timelinesOf(all).filter(other => comesAfter(other, id))
  const ofFollowers = {
    moveUp: [],
    finishToo: later.map(({ course }) => finish(course)),
    keepDates: later.filter(({ course }) => course.afterCourseId === id).map(onItsOwn),
  }
  return [finish(timeline.course), ...ofFollowers[values.followers]]
}

/** A following course, cut loose with the dates that it has. */
export function onItsOwn({ course, cycles }: Timeline): Course {
  const waits = cycles.holds.some(({ until }) => until === Infinity) && !openHold(course)
  const startDate = dayOfNumber(cycles.start)
  return {
    ...course,
    startDate,
    afterCourseId: undefined,
    gapDays: undefined,
    holds: [...course.holds, ...(waits ? [{ from: startDate }] : [])],
  }
}

export function courseAmendmentRules(
  kind: CourseAmendment,
  situation: CourseSituation,
  values: AmendmentValues,
): z.ZodType<CourseEdit> {
  const { timeline, lastTaken } = situation
  const { course, cycles } = timeline
  const { day } = values
  const fields = z.object({ reason: typed.optionalText(COURSE_LIMITS.reason) })
  const notBefore = (first: string | undefined) =>
    typed.optionalDayFrom(first, t('courses.notBefore', { day: formatDay(first ?? day) }))
  const delayedAt = (places: DatedPlace[], delay: (place: DatedPlace) => { days: number; reason?: string }) => [
    ...course.delays,
    ...places
      .filter(place => place.day === values.place)
      .map(place => ({ cycle: place.cycle, cycleDay: place.cycleDay, ...delay(place) })),
  ]

  switch (kind) {
    case 'delay':
      return fields.extend({ days: typed.wholeNumber(1, COURSE_LIMITS.days) }).transform(delay => ({
        edited: [{ ...course, delays: delayedAt(placesToDelay(situation), () => delay) }],
        from: values.place ?? day,
      }))
    case 'hold':
      return fields.transform(({ reason }) => ({
        edited: [{ ...course, holds: [...course.holds, { from: day, reason }] }],
        from: day,
      }))
    case 'resume': {
      const hold = openHold(course)
      const places = placesToResume(situation, day)
      const chosen = places.length === 0 || ['', ...places.map(place => place.day)].some(each => each === values.place)
      const holds = course.holds.flatMap(other =>
        other === hold ? [{ ...other, until: day }].filter(({ from }) => from < day) : other,
      )
      const delays = delayedAt(places, place => ({ days: dayNumberOf(day) - dayNumberOf(place.day) }))
      return z
        .object({
          day: notBefore(hold?.from),
          place: z
            .string()
            .optional()
            .refine(() => chosen, t('courses.choosePickUp')),
        })
        .transform(() => ({ edited: [{ ...course, holds, delays }], from: hold?.from ?? day }))
    }
    case 'finish': {
      // A cycle of which a dose was taken has begun, whatever comes of the rest.
      const begun = lastTaken ? cycleOn(cycles, dayNumberOf(lastTaken)) : 0
      return fields
        .extend({ day: notBefore(begun ? dayOfNumber(dayOfCycle(cycles, begun) + 1) : undefined) })
        .transform(({ reason }) => ({ edited: finished(situation, values, reason), from: day }))
    }
  }
}
