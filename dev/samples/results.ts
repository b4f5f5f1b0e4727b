import { countEntries, counters } from '@/entities/count'
import { labReports, labResults, labTests, type LabTest } from '@/entities/result'
import { stamped } from '@/shared/entries'
import { numbersFrom, stampAt } from '@/shared/lib'
import { FIRST_CYCLE } from './medications'
import type { Seeding } from './seeding'

/** The invented laboratory's tests, each with its value in the reports below. */
const TESTS: (Pick<LabTest, 'id' | 'name' | 'builtIn' | 'unit' | 'range'> & { values: string })[] = [
  {
    id: 'anc',
    builtIn: 'neutrophils',
    name: 'Neutrophils (ANC)',
    unit: '10^9/L',
    range: { low: '2.0', high: '7.5' },
    values: '4.2 2.6 3.1 1.4 2.2 1.8',
  },
  { id: 'wbc', builtIn: 'whiteCells', name: 'White cells', unit: '10^9/L', values: '7.1 4.8 5.6 3.3 4.4 3.9' },
  { id: 'plt', builtIn: 'platelets', name: 'Platelets', unit: '10^9/L', values: '284 201 236 142 188 163' },
  { id: 'hb', builtIn: 'hemoglobin', name: 'Hemoglobin', unit: 'g/dL', values: '12.9 12.4 12.1 11.6 11.8 11.4' },
  { id: 'cea', builtIn: 'cea', name: 'CEA', unit: 'ng/mL', range: { high: '5.0' }, values: '14.2 - 9.6 - 6.1 -' },
]

/** Days from the start of the first cycle. */
const REPORT_DAYS = [-1, 9, 20, 30, 41, 48]

function addReport({ change, day, id }: Seeding, offset: number, column: number) {
  const report = change.put(labReports, { id: id(), day: day(offset), photoUris: [] })
  for (const { id: testId, unit, values } of TESTS) {
    const digits = values.split(' ')[column]
    if (digits !== '-') {
      change.put(labResults, { id: id(), testId, reportId: report.id, day: report.day, digits, unit })
    }
  }
}

function addDayOfCounts({ change, near, id }: Seeding, offset: number, total: number) {
  for (const tap of numbersFrom(1, total || 1)) {
    const when = stampAt(near(offset, total ? `${8 + tap * 2}:00` : '21:00'))
    change.put(countEntries, { id: id(), counterId: 'bowels', times: Math.min(total, 1), ...stamped(when) })
  }
}

export function addResultsAndCounts(seeding: Seeding, daysLogged: number) {
  const { change, at } = seeding
  const since = { followed: true, createdAt: at(-daysLogged, '19:00') }
  TESTS.forEach(({ values, range, ...test }) =>
    change.put(labTests, { ...test, range: range && { ...range, unit: test.unit }, ...since }),
  )
  REPORT_DAYS.forEach(
    (days, column) => FIRST_CYCLE + days >= -daysLogged && addReport(seeding, FIRST_CYCLE + days, column),
  )

  change.put(counters, { id: 'bowels', builtIn: 'bowelMovements', name: 'Bowel movements', ...since })
  // By cycle day. A dash is a day that was not logged.
  const totals = '10012-123443321-11211'
  for (const offset of numbersFrom(1 - daysLogged, -1)) {
    const total = Number(totals[(offset - FIRST_CYCLE) % 21])
    if (total >= 0) {
      addDayOfCounts(seeding, offset, total)
    }
  }
}

export function addPastResultsAndCounts(seeding: Seeding, years: number) {
  seeding.spread(years, 26, (offset, index) => addReport(seeding, offset, index % REPORT_DAYS.length))
  seeding.spread(years, 300, (offset, index) => addDayOfCounts(seeding, offset, (index % 7) % 4))
}
