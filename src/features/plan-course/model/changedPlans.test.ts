import { cyclesCompleted, describePlace } from '@/entities/course'
import { describeDosing, dosesBetween, formatAmount, statusOn } from '@/entities/medication'
import { enterRegimen, REGIMENS } from '../../../../test/regimens/entries'
import { enterMedication, planFor } from '../../../../test/support/actions'
import { amendCourse, editOf, situationOn, timelineFor } from '../../../../test/support/courseChanges'
import { dosesOf } from '../../../../test/support/schedules'
import { deleteCourse } from './actions'
import { placesToDelay } from './amending'
import { correctionOf } from './courseForm'
import { movesOf } from './moves'

const ALL = { from: '2027-01-01', to: '2027-12-31' }
const onDays = (cycleDays, amount = '10') => ({ amount, often: 'cycle', cycleDays })
const amountOn = (services, day) =>
  dosesBetween(planFor(services, 'drug0'), { from: day, to: day }).map(({ amount }) => formatAmount(amount))

/** Four cycles of 21 days from 1 March, and four weekly ones after them. */
async function courseWith(...lines) {
  const regimen = { from: '2027-03-01', cycles: [21, 4], next: [7, 4], drugs: { drug: [lines] } }
  return (await enterRegimen(regimen)).services
}

test('a ramp picks up after a hold at the step that it had reached', async () => {
  const services = await courseWith(
    { amount: '20', often: 'onceADay', length: '7' },
    { amount: '50', often: 'onceADay', length: '7', start: 'afterPrevious' },
    { amount: '400', often: 'onceADay', start: 'afterPrevious' },
  )
  await amendCourse(services, 'hold', { today: '2027-03-10' })
  await amendCourse(services, 'resume', { today: '2027-03-20', place: '2027-03-10' })
  expect(['19', '20', '24', '25'].map(day => amountOn(services, `2027-03-${day}`))).toEqual([
    [],
    ['50 mg'],
    ['50 mg'],
    ['400 mg'],
  ])
})

test('tablets for the day before an infusion are held with it, and come back the day before it', async () => {
  const services = await courseWith(onDays('-1, 1, 2'))
  await amendCourse(services, 'hold', { today: '2027-03-18', day: '2027-03-22' })
  expect(dosesOf(services, 'drug0', ALL)).toEqual(['02-28', '03-01', '03-02'])
  await amendCourse(services, 'resume', { today: '2027-04-01', day: '2027-04-05', place: '2027-03-22' })
  expect(dosesOf(services, 'drug0', ALL).slice(3, 6)).toEqual(['04-04', '04-05', '04-06'])
  expect(['03', '04'].map(day => statusOn(planFor(services, 'drug0'), `2027-04-${day}`))).toEqual(['paused', 'inUse'])
})

test('a hold leaves the course’s as-needed drug in use', async () => {
  const services = await courseWith({ amount: '8', often: 'asNeeded' })
  await amendCourse(services, 'hold', { today: '2027-03-10' })
  expect(['2027-03-11', '2027-09-01'].map(day => statusOn(planFor(services, 'drug0'), day))).toEqual(['inUse', 'inUse'])
})

test('a delayed day 8 is still day 8', async () => {
  const services = await courseWith(onDays('1, 8'))
  await amendCourse(services, 'delay', { today: '2027-03-08', lastTaken: '2027-03-01', place: '2027-03-08', days: '7' })
  expect(describePlace(timelineFor(services), '2027-03-15')).toBe('Cycle 1 of 4, day 8')
})

test('an infusion that was put off can be delayed, though that morning’s tablet was taken', async () => {
  const services = await courseWith(onDays('1'))
  const situation = { ...situationOn(services, '2027-03-23', '2027-03-22'), ungiven: ['2027-03-22'] }
  expect(placesToDelay(situation)[0]).toEqual({ cycle: 2, cycleDay: 1, day: '2027-03-22' })
})

test('a lower dose planned from cycle 3 moves with cycle 3, and the preview says so', async () => {
  const services = await courseWith(onDays('1-14', '1500'))
  await enterMedication(services, 'drug0', { line: { amount: '1000' }, takeover: { from: '2027-04-12' } })
  const delay = { today: '2027-03-20', place: '2027-03-22', days: '14' }
  expect(movesOf(services.records, editOf(services, 'delay', delay), delay.today).doses[0].text).toContain(
    'Planned for Mon, Apr 26',
  )
  await amendCourse(services, 'delay', delay)
  expect([amountOn(services, '2027-04-18'), amountOn(services, '2027-04-26')]).toEqual([['1500 mg'], ['1000 mg']])
})

test('a drug that goes on into the next course keeps the days that it had in the first', async () => {
  const services = await courseWith(onDays('1'))
  await enterMedication(services, 'drug0', { courseId: 'next', takeover: { from: '2027-05-24' } })
  expect(dosesOf(services, 'drug0', ALL)).toEqual([
    '03-01',
    '03-22',
    '04-12',
    '05-03',
    '05-24',
    '05-31',
    '06-07',
    '06-14',
  ])
  await expect(deleteCourse(services, timelineFor(services).course)).rejects.toThrow('drug')
})

test('between two prescriptions the dose shown is the one to come', async () => {
  const services = await courseWith({ amount: '20', often: 'onceADay', length: '5' })
  const takeover = { from: '2027-04-01', countsAfresh: true }
  await enterMedication(services, 'drug0', { line: { amount: '8' }, takeover })
  expect(describeDosing(planFor(services, 'drug0'), '2027-03-20')).toMatch(/^8 mg/)
})

test('a cycle that ends in its rest days is completed, and one whose day 1 was held is not', async () => {
  const { services } = await enterRegimen(REGIMENS.CAPOX)
  await amendCourse(services, 'hold', { today: '2027-02-22' })
  await amendCourse(services, 'resume', { today: '2027-03-01', place: '' })
  await amendCourse(services, 'finish', { today: '2027-03-31' })
  expect([14, 21].map(lastDay => cyclesCompleted(timelineFor(services), '2027-09-01', lastDay))).toEqual([2, 1])
})

test('a corrected start reaches back to before it, and any other correction only to today', async () => {
  const { course } = timelineFor(await courseWith(onDays('1')))
  const from = changed => correctionOf({ ...course, ...changed }, [course], '2027-04-01').from
  expect([from({ startDate: '2027-03-08' }), from({ cycleCount: 6 })]).toEqual(['2027-02-08', '2027-04-01'])
})
