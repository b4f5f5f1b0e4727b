// Plain records for tests of Call my team and the printouts, in Jest and in the browser.

const createdAt = '2027-01-01T08:00:00.000Z'

export const mg = value => ({ value, unit: 'mg' })

export const DAILY = { kind: 'interval', every: 1 }

export const onCycleDays = (...cycleDays) => ({ kind: 'cycle', cycleDays })

export const prescribed = (value, days, times = ['08:00']) => ({
  lines: [{ days, doses: times.map(time => ({ time, amount: mg(value) })) }],
})

export const drug = (name, prescription, fields = {}) => ({
  id: name.toLowerCase(),
  name,
  prescriptions: [prescription].flat(),
  pauses: [],
  delays: [],
  photoUris: [],
  addedOn: '2027-01-01',
  createdAt,
  ...fields,
})

export const course = (name, startDate, fields = {}) => ({
  id: name.toLowerCase(),
  name,
  startDate,
  cycleLength: 21,
  cycleCount: 6,
  delays: [],
  holds: [],
  createdAt,
  ...fields,
})

/** The day's 08:00 dose, taken at noon UTC, which is the same day nearly everywhere. */
export const taken = (medicationId, day, fields = {}) => ({
  id: `${medicationId}:${day}:1:08:00`,
  medicationId,
  day,
  answers: { number: 1, of: 1, time: '08:00' },
  amount: mg(10),
  taken: { at: `${day}T12:00:00.000Z` },
  ...fields,
})

export const booked = (kind, days, fields = {}) => ({
  id: kind,
  kind,
  sessions: days.map((day, index) => ({ id: index + 1, day })),
  createdAt,
  ...fields,
})

/** Carboplatin in cycles, taken on 23 February, and paclitaxel on Tuesdays, taken on 9 March. */
export const carboplatinAndPaclitaxel = (fields = {}) => ({
  courses: [course('Carbo', '2027-02-23')],
  medications: [
    drug('Carboplatin', prescribed(600, onCycleDays(1)), { courseId: 'carbo', ...fields }),
    drug('Paclitaxel', prescribed(140, { kind: 'weekdays', weekdays: [2] }), { startDate: '2027-02-23', ...fields }),
  ],
  doses: [taken('carboplatin', '2027-02-23'), taken('paclitaxel', '2027-03-09')],
})

const SUPPORTIVE = ['Aprepitant', 'Dexamethasone', 'Olanzapine']

/** Doxorubicin on 4 March, three supportive drugs on the three days after it, and radiation under way. */
export const doxorubicinAndRadiation = (fields = {}) => ({
  courses: [course('AC', '2027-03-04')],
  medications: [
    drug('Doxorubicin', prescribed(100, onCycleDays(1)), { courseId: 'ac', ...fields }),
    ...SUPPORTIVE.map(name => drug(name, prescribed(10, onCycleDays(2, 3, 4)), { courseId: 'ac' })),
  ],
  doses: [taken('doxorubicin', '2027-03-04'), ...SUPPORTIVE.map(name => taken(name.toLowerCase(), '2027-03-07'))],
  appointments: [booked('radiation', ['2027-03-08', '2027-03-09', '2027-03-11', '2027-03-12'])],
})
