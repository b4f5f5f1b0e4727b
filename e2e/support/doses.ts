import { expect } from './test'

const DAILY = { kind: 'interval', every: 1 }
const ADDED = { createdAt: '2027-03-01T06:00:00.000Z' }

/** A stored medication, added on 1 March. `amount` is in mg, or a whole amount. */
export function drug(name, amount, { times = [undefined], days = DAILY, instructions, limits, ...fields } = {}) {
  const doses = times.map(time => ({ time, amount: { unit: 'mg', ...(amount.value ? amount : { value: amount }) } }))
  const prescriptions = [{ lines: [{ days, doses }], instructions, limits }]
  const id = name.split(' ')[0].toLowerCase()
  return { id, name, prescriptions, pauses: [], delays: [], photoUris: [], addedOn: '2027-03-01', ...ADDED, ...fields }
}

export const booked = (kind, day, time) => ({ id: kind, kind, sessions: [{ id: 1, day, time }], ...ADDED })

export const CAPOX = {
  id: 'capox',
  name: 'CAPOX',
  startDate: '2027-01-19',
  cycleLength: 21,
  cycleCount: 8,
  delays: [],
  holds: [],
  ...ADDED,
}

/** Starts the app on these records, with Medications as the tab last used. */
export async function launchWith(app, at, { medications, courses = [], appointments = [] }) {
  await app.launch({ at })
  await app.tab('Medications')
  await expect.poll(() => app.stored('lastTab')).toHaveLength(1)
  await app.page.evaluate(
    pages =>
      Promise.all(
        pages.map(([key, records]) => window.fernway.shelves.storage.set(key, JSON.stringify({ version: 2, records }))),
      ),
    Object.entries({ medications, courses, 'appointments/2027': appointments }),
  )
  await app.restart()
}

export async function openHistory(app, name) {
  await app.openCard('medication', name)
  await app.tap('History')
}
