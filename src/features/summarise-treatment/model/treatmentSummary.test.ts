import { sourcesOf, wordsOf } from '../../../../test/support/documentSources'
import { booked, course, DAILY, drug, onCycleDays, prescribed } from '../../../../test/support/treatmentRecords'
import { treatmentSummary } from './treatmentSummary'

const summaryOf = records => wordsOf(treatmentSummary(sourcesOf(records)))

test('a dose planned for after the stop is never printed', () => {
  const prescriptions = [prescribed(80, DAILY), { from: '2026-09-20', ...prescribed(160, DAILY) }]
  const summary = summaryOf({
    medications: [drug('Regorafenib', prescriptions, { startDate: '2026-09-01', stopDate: '2026-09-15' })],
  })
  expect(summary['Past medications'].Regorafenib[0]).toBe('80 mg once a day at 08:00.')
  expect(JSON.stringify(summary)).not.toContain('160')
})

test('eight cycles that ended in 2024 are past, with no stop date', () => {
  const summary = summaryOf({
    courses: [course('CAPOX', '2024-01-09', { cycleCount: 8 })],
    medications: [drug('Oxaliplatin', prescribed(230, onCycleDays(1)), { courseId: 'capox' })],
  })
  expect(Object.keys(summary)).toEqual(['Diagnosis', 'Treatments', 'Past medications'])
  expect(summary.Treatments.CAPOX).toEqual([
    '8 of 8 cycles completed, by the schedule · 9 Jan 2024 to 24 Jun 2024',
    'Oxaliplatin',
  ])
})

test('a course gives its cycles, delays and dose changes, and what is ahead says so', () => {
  const days = onCycleDays(1)
  const summary = summaryOf({
    courses: [course('CAPOX', '2027-01-12', { delays: [{ cycle: 2, cycleDay: 1, days: 7, reason: 'Low count' }] })],
    medications: [
      drug('Oxaliplatin', [prescribed(230, days), { from: '2027-03-23', ...prescribed(170, days) }], {
        courseId: 'capox',
      }),
      drug('Letrozole', prescribed(2.5, DAILY), { startDate: '2027-07-01' }),
    ],
  })
  expect(summary.Treatments.CAPOX).toEqual([
    '2 of 6 cycles completed, by the schedule · 12 Jan 2027 to 24 May 2027 (planned) · Cycle 3 of 6, day 9',
    'Oxaliplatin',
    '2 Feb 2027: Cycle 2 delayed by 7 days, to 9 Feb 2027 · Low count',
    '23 Mar 2027 (planned): Oxaliplatin · Dose changed to 170 mg (was 230 mg)',
  ])
  expect([summary['Current medications'], summary['Not started yet']].map(Object.keys)).toEqual([
    ['Oxaliplatin'],
    ['Letrozole'],
  ])
})

test('a radiation series is counted as booked, without its cancelled sessions', () => {
  const radiation = booked('radiation', ['2027-03-05', '2027-03-08', '2027-03-09', '2027-03-11'], {
    name: 'Left breast',
  })
  radiation.sessions[0].movedFrom = '2027-03-04'
  radiation.sessions[1].cancelled = 'byUser'
  expect(summaryOf({ appointments: [radiation, booked('scan', ['2027-03-01'])] })).toEqual({
    Treatments: {
      'Left breast': [
        'Radiation · 2 of 3 sessions so far, as booked · 5 Mar 2027 to 11 Mar 2027 (planned)',
        '4 Mar 2027: Session moved to 5 Mar 2027',
        '8 Mar 2027: Session cancelled',
      ],
    },
  })
})
