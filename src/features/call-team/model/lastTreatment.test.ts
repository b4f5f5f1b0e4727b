import { courses } from '@/entities/course'
import { doseLog, medications } from '@/entities/medication'
import { inLanguage } from '@/shared/i18n'
import { start } from '../../../../test/support/actions'
import { sourcesOf, wordsOf } from '../../../../test/support/documentSources'
import { formatOnePhone } from '../../../../test/support/formatOne'
import {
  booked,
  carboplatinAndPaclitaxel,
  course,
  DAILY,
  doxorubicinAndRadiation,
  drug,
  onCycleDays,
  prescribed,
  taken,
} from '../../../../test/support/treatmentRecords'
import { walletCard } from './emergencyCard'
import { lastTreatmentFacts } from './keyFacts'
import { medicationGroups } from './medicationGroups'

const MARKED = { cancerTreatment: true }
const LAST = 'Last cancer treatment'
const EACH = 'Last dose of each recent drug'

const shown = records =>
  Object.fromEntries(
    lastTreatmentFacts(sourcesOf(records), true).map(({ label, entries }) => [
      label,
      entries.map(({ text, details = [] }) => [text, ...details].join(': ')),
    ]),
  )

test('a weekly drug counts as much as one in cycles', () => {
  const lines = ['Paclitaxel: Taken 9 Mar 2027', 'Carboplatin: Taken 23 Feb 2027']
  expect(shown(carboplatinAndPaclitaxel(MARKED))).toEqual({ [LAST]: lines })
  expect(shown(carboplatinAndPaclitaxel())).toEqual({ [EACH]: lines })
})

test('supportive drugs never crowd out the treatment, and radiation is there', () => {
  const radiation = 'Radiation: Session 2 of 4 was booked for 9 Mar 2027'
  expect(shown(doxorubicinAndRadiation(MARKED))).toEqual({ [LAST]: [radiation, 'Doxorubicin: Taken 4 Mar 2027'] })
  expect(shown(doxorubicinAndRadiation())).toEqual({
    [EACH]: ['Aprepitant, Dexamethasone and Olanzapine: Taken 7 Mar 2027', 'Doxorubicin: Taken 4 Mar 2027'],
    'Other treatment': [radiation],
  })
})

test('after a migration, every drug taken in the last month is listed', async () => {
  const { records, device } = await start(formatOnePhone())
  const [all, doses] = [records.all(medications), await records.readLog(doseLog, {})]
  const recent = all.filter(({ id }) => doses.some(dose => dose.medicationId === id && dose.taken?.at > '2027-02-20'))

  const listed = shown({ medications: all, courses: records.all(courses), doses, now: device.clock.now() })[EACH]

  expect(recent.length).toBeGreaterThan(5)
  expect(recent.filter(({ name }) => !listed.some(line => line.includes(name) && line.includes('Taken')))).toEqual([])
})

describe('what is not known to have happened', () => {
  const withDoses = (...doses) =>
    shown({ ...carboplatinAndPaclitaxel(MARKED), doses: [taken('carboplatin', '2027-02-23'), ...doses] })[LAST]

  test('a dose that was only scheduled says so, beside the last one taken', () => {
    expect(withDoses(taken('paclitaxel', '2027-03-02')).slice(0, 2)).toEqual([
      'Paclitaxel: Scheduled for 9 Mar 2027, but not marked',
      'Paclitaxel: Taken 2 Mar 2027',
    ])
  })

  test.each([
    ['skipped', undefined],
    ['dated in the future', { at: '2028-03-09T12:00:00.000Z' }],
  ])('a dose that was %s is not the last', (_, stamp) => {
    expect(withDoses(taken('paclitaxel', '2027-03-02'), taken('paclitaxel', '2027-03-09', { taken: stamp }))[0]).toBe(
      'Paclitaxel: Taken 2 Mar 2027',
    )
  })

  test('an infusion later today, a cancelled one and a future date count for nothing', () => {
    const sessions = [
      { id: 1, day: '2027-03-09', cancelled: 'byUser' },
      { id: 2, day: '2027-03-10', time: '16:00' },
    ]
    expect(
      shown({
        appointments: [booked('infusion', [], { sessions }), booked('scan', ['2027-03-08'])],
        treatments: [{ name: 'Operation', type: 'surgery', status: 'had', startDate: '2027-04-01' }],
        carePlan: { lastTreatmentDay: '2027-04-01' },
      }),
    ).toEqual({ [LAST]: ['Not entered'] })
  })

  test.each([
    [{ status: 'planned', startDate: '2027-03-01' }, 'Planned for 1 Mar 2027, but not marked as had'],
    [{ status: 'planned', startDate: '2027-03-01', endDate: '2027-04-02' }, 'Planned from 1 Mar 2027 to 2 Apr 2027'],
    [
      { status: 'had', startDate: '2027-03-01', endDate: '2027-04-02' },
      'Under way since 1 Mar 2027, planned until 2 Apr 2027',
    ],
    [{ status: 'had', startDate: '2027-02-01', endDate: '2027-03-02' }, 'Ended 2 Mar 2027'],
    [{ status: 'had', startDate: '2027-03-01' }, 'Started 1 Mar 2027'],
    [{ status: 'had', startDate: '2027-03-01', type: 'surgery' }, 'Had on 1 Mar 2027'],
  ])('a typed treatment with %j reads "%s"', (fields, words) => {
    expect(shown({ treatments: [{ name: 'It', type: 'radiation', ...fields }] })).toEqual({ [LAST]: [`It: ${words}`] })
  })
})

test('a dose taken late is dated by when it was taken, and stands for its infusion’s booking', () => {
  const records = {
    courses: [course('AC', '2027-03-04')],
    medications: [drug('Doxorubicin', prescribed(100, onCycleDays(1)), { courseId: 'ac', atClinic: true, ...MARKED })],
    doses: [taken('doxorubicin', '2027-03-04', { taken: { at: '2027-03-05T12:00:00.000Z' } })],
    appointments: [booked('infusion', ['2027-03-05'])],
  }
  expect(shown(records)).toEqual({ [LAST]: ['Doxorubicin: Given 5 Mar 2027'] })
})

test('a treatment marked years ago is not called the last while unmarked drugs are being taken', () => {
  const { courses, medications, doses } = carboplatinAndPaclitaxel()
  const old = drug('Tamoxifen', prescribed(20, DAILY), { startDate: '2024-01-01', stopDate: '2024-06-02', ...MARKED })
  expect(
    shown({ courses, medications: [...medications, old], doses: [taken('tamoxifen', '2024-06-01'), ...doses] }),
  ).toEqual({
    [EACH]: ['Paclitaxel: Taken 9 Mar 2027', 'Carboplatin: Taken 23 Feb 2027'],
    'Other treatment': ['Tamoxifen: Taken 1 Jun 2024'],
  })
})

test('future, paused and stopped drugs are apart from current ones', () => {
  const medications = Object.entries({
    Now: {},
    Later: { startDate: '2027-04-01' },
    Held: { pauses: [{ from: '2027-03-08' }] },
    Lately: { stopDate: '2027-03-01' },
    Old: { stopDate: '2027-01-20' },
  }).map(([name, fields]) => drug(name, prescribed(10, DAILY), fields))

  expect(
    medicationGroups(sourcesOf({ medications })).map(({ title, items }) => `${title}: ${items.map(row => row.title)}`),
  ).toEqual([
    'Current medications: Now',
    'Paused medications: Held',
    'Not started yet: Later',
    'Stopped in the last 30 days: Lately',
  ])
})

test('the wallet card translates its labels and dates, and not the user’s words', () => {
  const sources = sourcesOf({
    ...carboplatinAndPaclitaxel(MARKED),
    carePlan: { birthDate: '1961-01-14', diagnosis: 'Lung cancer' },
  })
  expect(wordsOf(inLanguage('es', () => walletCard(sources, [])))).toEqual({
    'Tarjeta de emergencia': {
      Nombre: ['Sin anotar'],
      'Fecha de nacimiento': ['14 ene 1961'],
      Diagnóstico: ['Lung cancer'],
      Alergias: ['Sin anotar'],
    },
    'Al 10 mar 2027': {
      Tratamiento: ['Carbo: Carboplatin', 'Paclitaxel'],
      'Último tratamiento del cáncer': [
        'Paclitaxel: Dosis tomada el 9 mar 2027',
        'Carboplatin: Dosis tomada el 23 feb 2027',
      ],
    },
  })
})
