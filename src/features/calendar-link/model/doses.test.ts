import fc from 'fast-check'
import { dosesBetween } from '@/entities/medication'
import { addDays, instantAt, isoOf } from '@/shared/lib'
import { enterCourse, enterMedication, planFor, start } from '../../../../test/support/actions'
import { addToCalendar } from '../../../../test/support/reminders'
import { linkState } from './linkState'

const day = offset => addDays('2027-03-01', offset)
const LAST = 300

// The days on which the tested zones change their clocks come up often.
const offset = fc.oneof(fc.nat(260), fc.constantFrom(13, 27, 34, 188, 216, 244, 251))
const schedules = fc.record({
  starts: fc.nat(40),
  lasts: fc.option(fc.integer({ min: 30, max: 250 })),
  writtenOn: offset,
  time: fc.constantFrom('00:00', '01:30', '02:15', '08:00', '21:15', '23:59'),
  line: fc.oneof(
    fc.constant({ often: 'onceADay' }),
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }).map(weekdays => ({ often: 'weekdays', weekdays })),
    fc.integer({ min: 2, max: 28 }).map(every => ({ often: 'days', every: String(every) })),
    fc.constantFrom('1-14', '2, 3', '1, 8, 15').map(cycleDays => ({ often: 'cycle', cycleDays })),
  ),
})

test.each(['Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe', 'America/Santiago'])(
  'in %s, the events expanded by rrule are the planned doses: none extra, none missing',
  zone => {
    setTimeZone(zone)
    return fc.assert(
      fc.asyncProperty(schedules, async ({ starts, lasts, writtenOn, time, line }) => {
        const services = await start()
        await enterCourse(services, 'course', { startDate: day(starts), cycleLength: '21', cycleCount: '8' })
        await enterMedication(services, 'Drug', {
          ...(line.often === 'cycle' ? { courseId: 'course' } : { startDate: day(starts) }),
          stopDate: lasts ? day(starts + lasts) : undefined,
          line: { ...line, times: [time] },
        })
        services.device.clock.set(instantAt(day(writtenOn), '12:00'))
        await addToCalendar(services, 'Drug')

        const events = await services.device.calendar.agenda(instantAt(day(LAST + 1)) - 1)
        const doses = dosesBetween(planFor(services, 'Drug'), { from: day(writtenOn), to: day(LAST) })
        expect(events.flatMap(({ occurrences }) => occurrences).sort()).toEqual(
          doses.map(dose => isoOf(new Date(`${dose.day}T${dose.time}`))),
        )
        for (const later of [0, 1, 5, 12, 26, 100]) {
          services.device.clock.set(instantAt(day(writtenOn + later), '12:00'))
          expect(linkState(services, 'Drug')).toBe(events.length > 0 ? 'current' : 'none')
        }
      }),
      { seed: zone.length, numRuns: 40 },
    )
  },
)

test('a dose at an hour that the clocks skip does not put the calendar out of date that night', async () => {
  setTimeZone('America/New_York')
  const services = await start()
  await enterMedication(services, 'Drug', { line: { times: ['02:30'] } })
  await addToCalendar(services, 'Drug')
  for (const time of ['00:10', '03:10', '12:00']) {
    services.device.clock.set(instantAt('2027-03-14', time))
    expect(linkState(services, 'Drug')).toBe('current')
  }
})

test('an endless monthly dose is out of date well before its events run out', async () => {
  const services = await start()
  await enterMedication(services, 'Drug', {
    startDate: day(30),
    line: { often: 'months', every: '1', times: ['09:00'] },
  })
  await addToCalendar(services, 'Drug')
  const stateOn = date => (services.device.clock.set(date), linkState(services, 'Drug'))
  expect(['2028-06-01', '2030-06-01'].map(stateOn)).toEqual(['current', 'outdated'])
})
