import { appointments } from '@/entities/appointment'
import { courses, timelinesOf } from '@/entities/course'
import { allPlans } from '@/entities/medication'
import { enterCourse, enterMedication, start } from '../../../../test/support/actions'
import { enterAppointment } from '../../../../test/support/appointments'
import { agendaBetween, isEvent, shortAgenda } from './agenda'

const WEEK = { from: '2027-03-10', to: '2027-03-16' }

const sourcesOf = ({ records }, followUps = []) => ({
  followUps,
  appointments: records.all(appointments),
  timelines: timelinesOf(records.all(courses)),
  plans: allPlans(records),
})

const named = items => items.map(({ day, type }) => `${day.slice(5)} ${type}`)

test('treatment days are a course’s, not those of a daily tablet or of a hold', async () => {
  const services = await start()
  await enterCourse(services, 'course', { startDate: '2027-03-12', cycleLength: '21' })
  await enterMedication(services, 'tablets', { courseId: 'course', cancerTreatment: true, line: { cycleDays: '1-2' } })
  await enterMedication(services, 'tamoxifen', { cancerTreatment: true })
  const week = () => agendaBetween(sourcesOf(services), WEEK)

  expect(named(week())).toEqual(['03-12 treatment', '03-13 treatment'])
  expect(week().map(isEvent)).toEqual([true, false])

  await services.records.change(change =>
    change.patch(courses, 'course', { holds: [{ from: '2027-03-11', until: '2027-03-15' }] }),
  )
  expect(week()).toEqual([])
})

test('the short agenda holds a series once, and follow-ups that are overdue, near, or past their booking', async () => {
  const services = await start()
  await enterAppointment(services, 'daily', { day: '2027-03-11', often: 'workingDays', count: '28' })
  await enterAppointment(services, 'scan', { day: '2027-06-01' })
  const sources = sourcesOf(services, [
    { id: 'overdue', nextDue: '2027-01-15' },
    { id: 'near', nextDue: '2027-04-01' },
    { id: 'far', nextDue: '2027-09-01' },
    { id: 'booked', nextDue: '2027-03-20', appointmentId: 'scan' },
  ])

  expect(named(shortAgenda(sources, agendaBetween(sources, WEEK), WEEK.from))).toEqual([
    '01-15 followUp',
    '03-11 booking',
    '04-01 followUp',
    '06-01 booking',
  ])
  expect(shortAgenda(sources, [], '2027-06-02')).toContainEqual(
    expect.objectContaining({ id: 'booked', awaitsTick: true }),
  )
})
