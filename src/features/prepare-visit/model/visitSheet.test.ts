import { doseLog, medications, putMedication } from '@/entities/medication'
import { addDays, instantAt, isoOf, numbersFrom } from '@/shared/lib'
import { documentHtml } from '@/shared/printing'
import { start } from '../../../../test/support/actions'
import { sourcesOf, wordsOf } from '../../../../test/support/documentSources'
import { booked, course, DAILY, drug, prescribed, taken } from '../../../../test/support/treatmentRecords'
import { visitSheet } from './visitSheet'

const LOGGED = 'Symptoms (0 to 10), measurements and counts'
const sheetOf = records => visitSheet(sourcesOf({ range: { from: '2027-02-09', to: '2027-03-10' }, ...records }))
const types = [{ id: 'pain', name: 'Pain' }]
const noon = day => isoOf(instantAt(day, '12:00'))
const pain = (day, severity, notes) => ({ symptomTypeId: 'pain', severity, notes, recordedAt: noon(day) })

test('it leads with name, diagnosis, allergies and the place in treatment', () => {
  const sheet = sheetOf({
    carePlan: { patientName: 'Ana', diagnosis: 'Rectal cancer', stage: 'II' },
    courses: [course('CAPOX', '2027-01-19', { cycleCount: 8 })],
    appointments: [booked('radiation', ['2027-03-09', '2027-03-11'])],
  })
  expect(Object.values(wordsOf(sheet))[0]).toEqual({
    Name: ['Ana'],
    Diagnosis: ['Rectal cancer, stage II'],
    Allergies: ['Not entered'],
    'Place in treatment on 10 Mar 2027': ['CAPOX: Cycle 3 of 8, day 9\nRadiation: 1 of 2 sessions so far, as booked'],
  })
})

test('a single reading gets a line, its note is printed, and one dated in the future is left out', () => {
  const later = { ...pain('2027-03-10', 9), recordedAt: isoOf(instantAt('2027-03-10', '22:00')) }
  const sheet = sheetOf({ types, entries: [pain('2027-03-08', 5, 'New, mid-back. Legs weak'), later] })
  expect(wordsOf(sheet)[LOGGED]).toEqual({ Pain: ['8 Mar 2027 at 12:00 · 5 out of 10 · New, mid-back. Legs weak'] })
  expect(documentHtml(sheet)).not.toContain('<svg')
})

test('charted entries keep their notes, and the chart’s dates have their years', () => {
  const entries = [pain('2026-12-30', 5, 'Legs weak'), pain('2027-01-02', 3)]
  const sheet = sheetOf({ types, entries, range: { from: '2026-12-20', to: '2027-01-10' } })
  expect(wordsOf(sheet)).toMatchObject({
    [LOGGED]: { Pain: ['Latest 3 · Worst 5 · Entries 2'] },
    'Notes in the log': { Pain: ['30 Dec 2026 at 12:00 · 5 out of 10 · Legs weak'] },
  })
  expect(documentHtml(sheet)).toMatch(/>20 Dec 2026<\/text>.*>10 Jan 2027<\/text>/)
})

test('results keep their signs, and units that cannot be converted stay apart', () => {
  const tests = [{ id: 'psa', name: 'PSA' }]
  const results = [
    { testId: 'psa', day: '2027-02-10', digits: '4', unit: 'odd' },
    { testId: 'psa', day: '2027-03-01', digits: '0.01', sign: '<', unit: 'ng/mL' },
  ]
  const { items } = sheetOf({ tests, results }).sections.find(({ heading }) => heading === 'Results')
  expect(items.flatMap(({ lines }) => lines)).toEqual(['1 Mar 2027 · <\u00a00.01 ng/mL', '10 Feb 2027 · 4 odd'])
})

test('the cycle view reaches back before the period, and the figures do not', () => {
  const words = wordsOf(
    sheetOf({
      range: { from: '2027-03-02', to: '2027-03-10' },
      courses: [course('AC', '2027-02-09')],
      types,
      entries: [pain('2027-02-11', 8), pain('2027-03-04', 6), pain('2027-03-05', 2)],
      counters: [{ id: 'sick', name: 'Vomiting' }],
      counts: [1, 1].map(times => ({ counterId: 'sick', times, recordedAt: noon('2027-03-04') })),
    }),
  )
  expect(words[LOGGED]).toEqual({ Pain: ['Latest 2 · Worst 6 · Entries 2'], Vomiting: ['4 Mar 2027 · 2 times'] })
  expect(words['By day of the cycle: AC']).toEqual({
    Pain: [
      expect.stringMatching(/^Cycle 2.*Highest 6, on day 3/),
      expect.stringMatching(/^Cycle 1.*Highest 8, on day 3/),
    ],
  })
})

test('a chosen period lists only what was taken in it, at the dose that it had', () => {
  const words = wordsOf(
    sheetOf({
      range: { from: '2027-02-01', to: '2027-02-03' },
      medications: [
        drug('Before', prescribed(1, DAILY), { stopDate: '2027-02-01' }),
        drug('During', [prescribed(10, DAILY), { from: '2027-03-01', ...prescribed(20, DAILY) }]),
        drug('After', prescribed(1, DAILY), { startDate: '2027-02-04' }),
        drug('Unused', prescribed(1, { kind: 'asNeeded' }, [undefined])),
      ],
      doses: [taken('during', '2027-02-02')],
    }),
  )
  expect(Object.keys(words)).toEqual(['Patient', 'Medications'])
  expect(words.Medications).toEqual({
    During: ['10 mg once a day', '1 taken, 0 skipped, 2 unmarked', '1 Mar 2027: Dose changed to 20 mg (was 10 mg)'],
  })
})

test('a dose planned for after the stop is never printed', () => {
  const prescriptions = [prescribed(80, DAILY), { from: '2027-02-20', ...prescribed(160, DAILY) }]
  expect(
    wordsOf(sheetOf({ medications: [drug('Pill', prescriptions, { stopDate: '2027-02-15' })] })).Medications,
  ).toEqual({
    Pill: ['80 mg once a day', '0 taken, 0 skipped, 6 unmarked', '15 Feb 2027: Stopped'],
  })
})

test('20 days taken once daily and then edited to twice daily leave none unmarked', async () => {
  const services = await start()
  const pill = drug('Pill', prescribed(10, DAILY), { startDate: '2027-02-18' })
  const doses = numbersFrom(0, 19).map(offset => taken('pill', addDays(pill.startDate, offset)))
  await services.records.change(change => {
    change.put(medications, pill)
    doses.forEach(dose => change.put(doseLog, dose))
  })

  const edited = await services.records.change(change =>
    putMedication(services, change, { ...pill, prescriptions: [prescribed(10, DAILY, ['08:00', '20:00'])] }),
  )

  const sheet = sheetOf({ medications: [edited], doses, now: instantAt('2027-03-10', '07:00') })
  expect(wordsOf(sheet).Medications.Pill[1]).toBe('20 taken, 0 skipped, 0 unmarked · 18 Feb 2027: Started')
})
