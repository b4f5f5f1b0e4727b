import { appointments, daysByRule, placesIn, WORKING_DAYS, type Appointment, type When } from '@/entities/appointment'
import { courses, timelinesOf } from '@/entities/course'
import type { Seeding } from './seeding'

const ONE_OFFS_A_YEAR = 36

type Details = Omit<Appointment, 'sessions' | 'createdAt'>

function book({ change, day }: Seeding, details: Details, dates: When[]) {
  const sessions = dates.map((date, index) => ({ id: index + 1, ...date }))
  const [bookedOn] = [dates[0]?.day, day(-10)].sort()
  change.put(appointments, { ...details, sessions, createdAt: `${bookedOn}T00:00:00.000Z` })
}

export function addAppointments(seeding: Seeding) {
  const { change, day } = seeding
  const { cycles } = timelinesOf(change.all(courses)).find(({ course }) => course.id === 'capox') ?? {}
  const withEachCycle = (details: Details, cycleDay: number, time: string) => {
    const repeat = { kind: 'cycle' as const, cycleDays: [cycleDay] }
    const places = cycles ? placesIn(cycles, repeat) : []
    book(
      seeding,
      { ...details, repeat, courseId: 'capox' },
      places.map(place => ({ ...place, time })),
    )
  }

  withEachCycle({ id: 'blood-tests', kind: 'bloodTest', location: 'Outpatients, ground floor' }, -2, '08:30')
  withEachCycle(
    { id: 'infusions', kind: 'infusion', location: 'Day unit', preparation: 'Bring gloves and a book.' },
    1,
    '10:00',
  )
  book(
    seeding,
    {
      id: 'scan',
      kind: 'scan',
      name: 'CT scan',
      location: 'Radiology, floor 2',
      preparation: 'Bring the letter. Arrive 20 minutes early.',
    },
    [{ day: day(2), time: '14:15' }],
  )
  book(seeding, { id: 'with-oncologist', kind: 'visit', doctorId: 'oncologist', location: 'Clinic 4' }, [
    { day: day(11), time: '10:30' },
  ])
  book(seeding, { id: 'with-surgeon', kind: 'visit', doctorId: 'surgeon' }, [{ day: day(39), time: '14:00' }])
}

/** Each year: one-offs, a blood test every week and a radiation series. */
export function addPastAppointments(seeding: Seeding, years: number) {
  const { day, id, spread } = seeding
  spread(years, ONE_OFFS_A_YEAR, (offset, index) =>
    book(seeding, { id: id(), kind: index % 3 ? 'visit' : 'scan', doctorId: 'oncologist' }, [
      { day: day(offset - 20), time: '11:00' },
    ]),
  )
  const series = [
    { kind: 'bloodTest', repeat: { kind: 'interval', every: 7 }, count: 48 },
    { kind: 'radiation', repeat: { kind: 'weekdays', weekdays: WORKING_DAYS }, count: 28 },
  ] as const
  spread(years, 1, offset =>
    series.forEach(({ count, ...details }) =>
      book(
        seeding,
        { id: id(), ...details },
        daysByRule(details.repeat, { start: day(offset - 60), count }).map(each => ({ day: each, time: '09:00' })),
      ),
    ),
  )
}
