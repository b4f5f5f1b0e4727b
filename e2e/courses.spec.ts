import { addCourse, addCourseDrug, beginCourseDrug } from './support/courses'
import { beginMedication, openMedication, save } from './support/steps'
import { countTaps } from './support/taps'
import { expect, test } from './support/test'

const at = '2027-01-07T09:00:00+01:00'

async function launch(app) {
  await app.launch({ at })
  await app.tab('Medications')
}

/** Reads a medication's page: its schedule in words, and the days with doses in its first months. */
async function expectSchedule(app, name, [words, ...months]) {
  await app.openCard('medication', name)
  await expect(app.card('schedule-preview')).toHaveText(words.join(''))
  await app.tap('Show on a calendar')
  for (const month of months) {
    await app.see(`Days with doses in ${month}.`)
    await app.tap('Next month')
  }
  await app.tap('Back')
}

test('AC then weekly paclitaxel: a delay shows what will move, and moves both courses', async ({ app }) => {
  await launch(app)
  await addCourse(app, 'AC', { from: '2027-01-12', length: '14', cycles: '4' })
  await addCourseDrug(app, 'Doxorubicin', ['108', '1'])
  await addCourseDrug(app, 'Cyclophosphamide', ['1080', 'day 1'])
  await addCourseDrug(app, 'Pegfilgrastim', ['6', '2'])
  await expectSchedule(app, 'Pegfilgrastim', [
    ['6 mg on day 2 of each 14-day cycle.', 'First dose on 13 Jan 2027. Last dose on 24 Feb 2027.'],
    'January 2027: 13 and 27',
    'February 2027: 10 and 24',
  ])
  await addCourse(app, 'Weekly T', { length: '7', cycles: '12' })
  await addCourseDrug(app, 'Paclitaxel', ['144', '1'])
  await app.see('Starts Tuesday 9 March')
  await app.tap('Back')

  await app.setClock('2027-02-08T09:00:00+01:00')
  await app.tap('Delay')
  await expect(app.button('Cycle to delay')).toContainText('Cycle 3')
  await app.fill('Days of delay', '7')
  await app.fill('Reason (optional)', 'Low count')
  await expect(app.card('moves')).toContainText(
    /DoxorubicinTue 16 Feb instead of Tue 9 Feb.*PaclitaxelTue 16 Mar instead of Tue 9 Mar/,
  )
  await save(app)
  await expect(app.card('dated-item')).toContainText('Cycle 3 delayed by 7 days, to 16 Feb 2027Low count')

  await app.setClock('2027-03-16T09:00:00+01:00')
  await app.restart()
  await expect(app.card('dose', 'Paclitaxel')).toHaveCount(1)
  await app.see('Cycle 1 of 12, day 1')
})

test('CAPOX: a drug in a course takes at most 8 taps, and one with two amounts pauses whole', async ({ app }) => {
  await launch(app)
  await addCourse(app, 'CAPOX', { from: '2027-02-01', length: '21', cycles: '8' })
  await addCourseDrug(app, 'Oxaliplatin', ['227.5', '1'])
  await addCourseDrug(app, 'Dexamethasone', ['8', '1-3'])
  const taps = await countTaps(app, async () => {
    await beginCourseDrug(app, 'Capecitabine', ['1500', '1-14'])
    await app.fill('Times per day', '2')
    await app.tap('Use 08:00 and 20:00')
    await app.role('switch', 'Different amounts').click()
    await app.fill('Amount of dose 2', '2000')
    await save(app)
  })
  expect(taps).toBe(8)
  await expectSchedule(app, 'Capecitabine', [
    [
      '1500 mg at 08:00 and 2000 mg at 20:00 on days 1–14 of each 21-day cycle.',
      'First dose on 1 Feb 2027. Last dose on 11 Jul 2027.',
    ],
    'February 2027: 1–14 and 22–28',
  ])

  await app.setClock('2027-02-05T07:00:00+01:00')
  await app.openCard('medication', 'Capecitabine')
  await app.see('Today at 08:00 · 1500 mg')
  await app.tap('Pause or change')
  await save(app)
  await expect(app.card('schedule-preview')).toContainText('No doses from 5 Feb 2027 until it is resumed.')
  await expect(app.text(/^Next dose$/)).toBeHidden()

  await app.tap('Remove: Paused')
  await app.confirm('Remove')
  await app.tap('Edit')
  await save(app)
  await app.see('Today at 08:00 · 1500 mg')
})

test('DRd: a drug whose days change after cycles 2 and 6, and lines that clash are questioned', async ({ app }) => {
  await launch(app)
  await addCourse(app, 'DRd', { from: '2027-02-10', length: '28', cycles: '12' })
  await addCourseDrug(app, 'Lenalidomide', ['25', '1-21'])
  await addCourseDrug(app, 'Dexamethasone', ['40', '1, 8, 15, 22'])
  await beginCourseDrug(app, 'Daratumumab', ['1800', '1, 8, 15, 29'])
  await app.tap('Save')
  await app.seeError('A 28-day cycle has no day 29')
  await app.fill('Days with doses', '1, 8, 15, 22')
  await app.fill('Only in cycles', '1-2')
  for (const [days, cycles] of [
    ['1, 15', '3-6'],
    ['1', '6+'],
  ]) {
    await app.tap('Add a line')
    await app.fill('Days with doses', days)
    await app.fill('Only in cycles', cycles)
  }
  await app.tap('Save')
  await app.see('On 30 Jun 2027, one line gives 1800 mg and another gives 1800 mg.')
  await app.confirm('Keep editing')
  await app.fill('Only in cycles', '7+')
  await save(app)

  await expectSchedule(app, 'Daratumumab', [
    [
      '1800 mg on days 1, 8, 15 and 22 of cycles 1–2.',
      '1800 mg on days 1 and 15 of cycles 3–6.',
      '1800 mg on day 1 of cycle 7 and each one after it.',
      'First dose on 10 Feb 2027. Last dose on 15 Dec 2027.',
    ],
    'February 2027: 10, 17 and 24',
    'March 2027: 3, 10, 17, 24 and 31',
    'April 2027: 7 and 21',
  ])
})

test('pemetrexed: drugs that start before the course and outlast it', async ({ app }) => {
  await launch(app)
  await addCourse(app, 'Lung course', { from: '2027-02-16', length: '21', cycles: '8' })
  await addCourseDrug(app, 'Pemetrexed', ['900', '1'])
  await beginCourseDrug(app, 'Dexamethasone', ['4', '-1 to 2'])
  await app.fill('Times per day', '2')
  await save(app)

  await beginCourseDrug(app, 'Vitamin B12', ['1000 mcg', '-7'])
  await app.fill('Only in cycles', '1')
  await app.tap('Add a line')
  await app.fill('Days with doses', '1')
  await app.fill('Only in cycles', '4, 7')
  await save(app)

  await beginCourseDrug(app, 'Folic acid', ['400 mcg', ''])
  await app.pick('How often?', 'Once a day')
  await app.tap('More options')
  await app.pick('Starts', 'On a day of the course')
  await app.fill('Day', '-7')
  await app.pick('Ends', 'Some days after the last cycle starts')
  await app.fill('How many days after', '21')
  await save(app)

  await expectSchedule(app, 'Folic acid', [
    ['400 mcg once a day.', 'First dose on 9 Feb 2027. Last dose on 3 Aug 2027.'],
    'February 2027: 9–28',
  ])
  await expectSchedule(app, 'Vitamin B12', [
    [
      '1000 mcg on day -7 of cycle 1.',
      '1000 mcg on day 1 of cycles 4 and 7.',
      'First dose on 9 Feb 2027. Last dose on 22 Jun 2027.',
    ],
  ])
  await expectSchedule(app, 'Dexamethasone', [
    [
      '4 mg twice a day on days -1 and 1–2 of each 21-day cycle.',
      'First dose on 15 Feb 2027. Last dose on 14 Jul 2027.',
    ],
    'February 2027: 15–17',
  ])
})

test('a four-step taper, with its times, takes at most 20 taps and ends by itself', async ({ app }) => {
  await launch(app)
  await app.setClock('2027-07-01T07:00:00+02:00')
  const taps = await countTaps(app, async () => {
    await app.tap('Add medication')
    await app.fill('Name', 'Dexamethasone')
    await app.fill('Dose', '4')
    await app.pick('How often?', '3 times a day')
    await app.tap('Schedule')
    await app.tap('Use 08:00, 14:00 and 20:00')
    await app.fill('For how many days', '3')
    await app.tap('Add a step')
    await app.pick('How often?', 'Twice a day')
    await app.tap('Use 08:00 and 20:00')
    await app.tap('Add a step')
    await app.fill('Dose', '2')
    await app.tap('Add a step')
    await app.pick('How often?', 'Once a day')
    await save(app)
  })
  expect(taps).toBe(17)

  await expectSchedule(app, 'Dexamethasone', [
    [
      '4 mg 3 times a day at 08:00, 14:00 and 20:00, from 1 Jul 2027 to 3 Jul 2027.',
      '4 mg twice a day at 08:00 and 20:00, from 4 Jul 2027 to 6 Jul 2027.',
      '2 mg twice a day at 08:00 and 20:00, from 7 Jul 2027 to 9 Jul 2027.',
      '2 mg once a day at 08:00, from 10 Jul 2027 to 12 Jul 2027.',
      'First dose on 1 Jul 2027. Last dose on 12 Jul 2027.',
    ],
    'July 2027: 1–12',
  ])
  await app.setClock('2027-07-08T13:00:00+02:00')
  await expect(app.card('dose')).toContainText(['2 mg', '2 mg'])
  await app.setClock('2027-07-14T13:00:00+02:00')
  await expect(app.role('heading', 'Stopped')).toBeVisible()
})

test('leuprolide every 3 calendar months needs its start date, and weekly methotrexate opens as weekly', async ({
  app,
}) => {
  await launch(app)
  await beginMedication(app, 'Eligard', '22,5')
  await app.pick('How often?', 'Every month or few months')
  await app.fill('Every how many months', '3')
  await app.tap('Schedule')
  await app.fill('How many times', '8')
  await app.tap('Save')
  await app.seeError('Choose a start date')
  await app.pickDate('Start date', '2027-08-31')
  await app.pickDate('Stop date', '2027-08-30')
  await app.seeError('The stop date cannot be before the start date')
  await app.pickDate('Stop date', '2028-03-05')
  await app.see('Last day with a dose: Tue, 29 Feb 2028')
  await app.tap('Clear stop date')
  await save(app)
  await expectSchedule(app, 'Eligard', [
    ['22.5 mg every 3 months.', 'First dose on 31 Aug 2027. Last dose on 31 May 2029.'],
  ])

  await beginMedication(app, 'Methotrexate', '15')
  await app.pick('How often?', 'Once a week')
  await app.role('checkbox', 'Monday').click()
  await save(app)
  await app.openCard('medication', '15 mg once a week, on Monday')
  await app.tap('Edit')
  await expect(app.button('How often?')).toContainText('Once a week')
})

test('an edit to a medication with logged doses asks which it is, and the logged dose stays', async ({ app }) => {
  await launch(app)
  await beginMedication(app, 'Tablet', '10')
  await save(app)
  await app.tap(/^Mark Tablet/)
  await app.setClock('2027-01-08T07:00:00+01:00')
  await openMedication(app, 'Tablet')
  await app.tap('Edit')
  await app.fill('Dose', '20')
  await app.pick('How often?', 'Twice a day')
  await app.tap('Save')
  await app.confirm('It corrects a mistake')
  await app.tap('Edit')
  await app.fill('Dose', '15')
  await app.tap('Save')
  await app.confirm('It applies from a date')
  await app.pickDate('First day of the new dose', '2027-01-20')
  await app.confirm('Save change')

  await expect(app.card('dated-item')).toContainText('Wed, 20 Jan 2027Dose changed to 15 mg (was 20 mg)')
  await app.tap('History')
  await expect(app.card('dose')).toHaveText([/20 mg/, /20 mg/, /10 mg.*Taken/])
})
