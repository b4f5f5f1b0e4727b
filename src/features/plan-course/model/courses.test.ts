import { courseEvents, courseStatus, cyclesCompleted, describePlace } from '@/entities/course'
import { statusOn } from '@/entities/medication'
import { enterRegimen, REGIMENS } from '../../../../test/regimens/entries'
import { planFor } from '../../../../test/support/actions'
import { amendCourse, editOf, situationOn, timelineFor } from '../../../../test/support/courseChanges'
import { dosesOf, takeDoses } from '../../../../test/support/schedules'
import { deleteCourse, saveCourses } from './actions'
import { courseAmendments, placesToDelay } from './amending'
import { movesOf } from './moves'

const ALL = { from: '2027-01-01', to: '2028-12-31' }
const AC = REGIMENS['AC, then weekly paclitaxel']
const [DOXORUBICIN, PACLITAXEL] = ['drug0', 'drug3']

test('delaying AC moves paclitaxel too, and says so first', async () => {
  const { services } = await enterRegimen(AC)
  const edit = editOf(services, 'delay', { today: '2027-02-08', days: '7' })
  expect(movesOf(services.records, edit, '2027-02-08').doses).toEqual(
    expect.arrayContaining([
      { name: 'doxorubicin', text: 'Tue, Feb 16 instead of Tue, Feb 9.' },
      { name: 'paclitaxel', text: 'Tue, Mar 16 instead of Tue, Mar 9.' },
    ]),
  )
  await saveCourses(services, edit, true)
  expect([dosesOf(services, DOXORUBICIN, ALL), dosesOf(services, PACLITAXEL, ALL)[0]]).toEqual([
    ['01-12', '01-26', '02-16', '03-02'],
    '03-16',
  ])
  expect(describePlace(timelineFor(services), '2027-02-10')).toBe('Cycle 2 of 4, day 16')
})

test('after delaying cycle 4 and then cycle 3, both show their true dates', async () => {
  const { services } = await enterRegimen(AC)
  await amendCourse(services, 'delay', { today: '2027-02-01', place: '2027-02-23', days: '2' })
  await amendCourse(services, 'delay', { today: '2027-02-01', place: '2027-02-09', days: '7', reason: 'Low count' })
  expect(courseEvents(timelineFor(services))).toMatchObject([
    { day: '2027-02-09', text: 'Cycle 3 delayed by 7 days, to Feb 16, 2027', reason: 'Low count' },
    { day: '2027-03-02', text: 'Cycle 4 delayed by 2 days, to Mar 4, 2027' },
  ])
})

test('only the untaken rest of a cycle can be delayed, and nothing of a finished course', async () => {
  const { services } = await enterRegimen(REGIMENS.DRd)
  await takeDoses(services, 'drug0', { from: '2027-02-10', to: '2027-02-10' })
  expect(placesToDelay(situationOn(services, '2027-02-10', '2027-02-10'))[0]).toEqual({
    cycle: 1,
    cycleDay: 2,
    day: '2027-02-11',
  })
  await amendCourse(services, 'delay', { today: '2027-02-17', lastTaken: '2027-02-10', place: '2027-02-17', days: '7' })
  expect(dosesOf(services, 'drug0', ALL).slice(0, 5)).toEqual(['02-10', '02-24', '03-03', '03-10', '03-17'])
  expect(courseAmendments(situationOn(services, '2028-03-01'))).toEqual([])
})

test('a hold stops the course and what follows it, for as long as it lasts', async () => {
  const { services } = await enterRegimen(AC)
  await amendCourse(services, 'hold', { today: '2027-02-05' })
  expect([dosesOf(services, DOXORUBICIN, ALL), dosesOf(services, PACLITAXEL, ALL)]).toEqual([['01-12', '01-26'], []])
  expect([DOXORUBICIN, PACLITAXEL].map(id => statusOn(planFor(services, id), '2027-09-01'))).toEqual([
    'paused',
    'planned',
  ])
  expect(['course', 'next'].map(id => courseStatus(timelineFor(services, id), '2027-09-01'))).toEqual([
    'held',
    'waiting',
  ])

  expect(() => editOf(services, 'resume', { today: '2027-04-06' })).toThrow('Choose where the course picks up')
  await amendCourse(services, 'resume', { today: '2027-04-06', place: '2027-02-09' })
  expect([dosesOf(services, DOXORUBICIN, ALL), dosesOf(services, PACLITAXEL, ALL)[0]]).toEqual([
    ['01-12', '01-26', '04-06', '04-20'],
    '05-04',
  ])
})

test('resuming as first planned drops the held doses and moves nothing', async () => {
  const { services } = await enterRegimen(REGIMENS.CAPOX)
  await amendCourse(services, 'hold', { today: '2027-02-08' })
  await amendCourse(services, 'resume', { today: '2027-02-11', place: '' })
  const doses = dosesOf(services, 'drug1', ALL)
  expect([doses.length, doses.at(-1)]).toEqual([224 - 6, '07-11 20:00'])
})

test.each([
  ['moveUp', '02-23'],
  ['keepDates', '03-09'],
  ['finishToo', undefined],
])('after finishing AC in cycle 3 with %s, paclitaxel starts on %s', async (followers, first) => {
  const { services } = await enterRegimen(AC)
  await amendCourse(services, 'finish', { today: '2027-02-12', followers })
  expect([dosesOf(services, DOXORUBICIN, ALL).length, dosesOf(services, PACLITAXEL, ALL)[0]]).toEqual([3, first])
  expect([
    statusOn(planFor(services, DOXORUBICIN), '2027-02-12'),
    cyclesCompleted(timelineFor(services), '2027-09-01'),
  ]).toEqual(['stopped', 2])
})

test('a drug that outlasts its course still does so after an early finish', async () => {
  const { services } = await enterRegimen(REGIMENS.Pemetrexed)
  await amendCourse(services, 'finish', { today: '2027-03-12' })
  expect([dosesOf(services, 'drug1', ALL).at(-1), dosesOf(services, 'drug2', ALL).at(-1)]).toEqual([
    '03-30',
    '03-10 20:00',
  ])
})

test('a course is not deleted from under its medications', async () => {
  const { services } = await enterRegimen(REGIMENS.Sunitinib)
  await expect(deleteCourse(services, timelineFor(services).course)).rejects.toThrow('sunitinib')
})
