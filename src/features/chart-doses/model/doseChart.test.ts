import { instantAt, stampAt } from '@/shared/lib'
import { sourcesOf, wordsOf } from '../../../../test/support/documentSources'
import {
  booked,
  course,
  DAILY,
  drug,
  mg,
  onCycleDays,
  prescribed,
  taken,
} from '../../../../test/support/treatmentRecords'
import { doseChart } from './doseChart'

const chartOf = records => doseChart(sourcesOf({ range: { from: '2027-03-10', to: '2027-03-12' }, ...records }))

const gridOf = records =>
  chartOf(records)
    .sections.filter(({ layout }) => layout === 'grid')
    .flatMap(({ items }) =>
      items.map(({ group, title, cells }) => [group, title, ...cells.map(cell => cell?.text ?? cell ?? '-')]),
    )

const at = time => stampAt(instantAt('2027-03-10', time))

test('a dose that changes starts a new row, and one that is logged or given at the clinic has no box', () => {
  const times = ['08:00', '20:00']
  const records = {
    courses: [course('Course', '2027-03-11')],
    medications: [
      drug('Infusion', prescribed(200, onCycleDays(1), ['10:00']), { courseId: 'course', atClinic: true }),
      drug('Pill', [prescribed(10, DAILY, times), { from: '2027-03-12', ...prescribed(5, DAILY, times) }]),
    ],
    doses: [
      taken('pill', '2027-03-10', { taken: at('08:10') }),
      taken('pill', '2027-03-10', { id: 'extra', answers: undefined, taken: at('11:00') }),
    ],
  }
  expect(gridOf(records)).toEqual([
    ['08:00', 'Pill · 10 mg', 'Taken 08:10', 'box', '-'],
    ['08:00', 'Pill · 5 mg', '-', '-', 'box'],
    ['10:00', 'Infusion · 200 mg', '-', 'At the clinic', '-'],
    ['20:00', 'Pill · 10 mg', 'box', 'box', '-'],
    ['20:00', 'Pill · 5 mg', '-', '-', 'box'],
    ['Extra dose', 'Pill · 10 mg', 'Taken 11:00', '-', '-'],
  ])
})

test('every dose has its own box, also with no time or two at once', () => {
  const [line] = prescribed(10, DAILY).lines
  const medications = [
    drug('Double', { lines: [line, line] }),
    drug('Untimed', prescribed(5, DAILY, [undefined, undefined])),
  ]
  expect(
    gridOf({ medications })
      .flat()
      .filter(cell => cell === 'box'),
  ).toHaveLength(12)
})

test('an as-needed drug has its limits and its last dose, and no room on the days of a pause', () => {
  const asNeeded = {
    ...prescribed(5, { kind: 'asNeeded' }, [undefined]),
    instructions: 'With water',
    limits: { hoursApart: 4, mostAmount: mg(30) },
  }
  const records = {
    medications: [drug('Morphine', asNeeded, { purpose: 'Pain', pauses: [{ from: '2027-03-12' }] })],
    doses: [taken('morphine', '2027-03-10', { answers: undefined, taken: at('13:00') })],
  }
  expect(gridOf(records)).toEqual([[undefined, 'Morphine · 5 mg as needed', 'room', 'room', '-']])
  expect(wordsOf(chartOf(records))['Only if needed']['Morphine · 5 mg as needed']).toEqual([
    'With water',
    'For: Pain',
    expect.stringMatching(/4 hours.*30 mg/),
    'Logged in the 24 hours before printing: 10 Mar 2027 at 13:00 (10 mg)',
  ])
})

test('drugs with no dose say why, and appointments and numbers follow', () => {
  const words = wordsOf(
    chartOf({
      medications: [
        drug('Held', prescribed(10, DAILY), { pauses: [{ from: '2027-03-01', until: '2027-03-15' }] }),
        drug('Later', prescribed(10, DAILY), { startDate: '2028-01-03' }),
      ],
      appointments: [booked('scan', ['2027-03-11', '2027-03-20'], { preparation: 'No food' })],
      doctors: [{ id: 'reyes', name: 'Dr Reyes', phone: '555 0100' }],
      carePlan: { dayPhone: '555 0101 (9 to 5)', contactName: 'Sam' },
    }),
  )
  expect(words).toEqual({
    Patient: { Allergies: ['Not entered'] },
    'No dose on these days': {
      Held: ['Paused · Next dose Mon, 15 Mar 2027'],
      Later: ['Not started yet · Next dose Mon, 3 Jan 2028'],
    },
    Appointments: { 'Thu, 11 Mar 2027': ['Scan', 'How to prepare: No food'] },
    'Who to call': { 'Day number': ['555 0101 (9 to 5)'], 'Dr Reyes': ['555 0100'], 'Contact person': ['Sam'] },
  })
})

test('a long chart has a grid for each week, and a day in another year shows its year', () => {
  const { sections } = chartOf({
    medications: [drug('Pill', prescribed(10, DAILY))],
    range: { from: '2027-12-24', to: '2028-01-01' },
  })
  const grids = sections.filter(({ layout, items }) => layout === 'grid' && items.length)
  expect(grids.map(({ columns }) => columns.length)).toEqual([7, 2])
  expect(grids[1].columns).toEqual(['Fri\n31 Dec', 'Sat\n1 Jan 2028'])
})
