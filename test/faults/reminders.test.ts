import fc from 'fast-check'
import { createReconciler } from '@/app/reminders/reconcile'
import { appointments } from '@/entities/appointment'
import { calendarLinks } from '@/entities/calendar-event'
import { allPlans, doseLog, doseRows, dosesBetween } from '@/entities/medication'
import { reminderSettings, saveReminderSettings } from '@/entities/reminder'
import { createOffers, placementToKeep } from '@/features/calendar-link/model/offers'
import { removeEvents } from '@/features/calendar-link/model/writeEvents'
import { deleteMedication } from '@/features/edit-medication'
import { eraseAll, finishErasing } from '@/features/erase-all'
import { logAsTaken } from '@/features/take-dose'
import { addDays, DAY, dayOf, HOUR, instantAt, isoOf } from '@/shared/lib'
import { enterMedication, planFor, start } from '../support/actions'
import { addToCalendar, book, twiceADay } from '../support/reminders'
import { createTestDevice } from '../support/testDevice'

const RUNS = Math.ceil(Number(process.env.FAULT_RUNS ?? 80) / 2)
const DAYS_COMPARED = 5

/** The nth write of a step, to storage, the calendar or the notifications, fails or kills the app. */
function createFaultyPhone() {
  const sound = createTestDevice()
  const state = { count: 0 }
  const guarded = (port, names) => ({
    ...port,
    ...Object.fromEntries(names.map(name => [name, (...parameters) => write(() => port[name](...parameters))])),
  })

  async function write(operation) {
    const due = ++state.count === state.fault?.at
    if (due && state.fault.kind === 'fills') {
      sound.switches.setState({ storage: 'full' })
    } else if (due || state.dead) {
      if (!state.dead && state.fault.kind === 'killsAfter') {
        await operation()
      }
      state.dead ||= state.fault.kind !== 'fails'
      throw new Error('Injected fault')
    }
    return operation()
  }

  const device = {
    ...sound,
    storage: guarded(sound.storage, ['write', 'remove']),
    calendar: guarded(sound.calendar, ['create', 'remove']),
    notifications: guarded(sound.notifications, ['schedule', 'cancel', 'cancelAll']),
  }
  device.storage.setFlag = (...parameters) =>
    state.dead ? Promise.reject(new Error('Killed')) : sound.storage.setFlag(...parameters)
  return { sound, device, state }
}

async function acceptOffers(services) {
  const offers = createOffers(services)
  await removeEvents(
    services,
    offers.due('deleted').map(({ id }) => id),
  )
  for (const { id } of [...offers.due('outdated'), ...offers.due('waiting')]) {
    await addToCalendar(services, id, placementToKeep(services, id) ?? { details: true })
  }
}

async function launch(device) {
  const services = await start(device)
  await finishErasing(services)
  return { ...services, ...createReconciler(services) }
}

const drug = n => `drug${n % 2}`
const linkable = n => ['drug0', 'drug1', 'visit'][n % 3]
const dayFrom = ({ device }, days) => addDays(dayOf(device.clock.now()), days)

/** `asked` holds whether the user last put each record into the calendar or took it out. A step cut short leaves that open. */
const STEPS = {
  prescribe: (app, n) =>
    enterMedication(app, drug(n), {
      stopDate: undefined,
      line: { ...twiceADay(`0${7 + (n % 3)}:00`).line, amount: String(1 + (n % 5)) },
    }),
  spaceOut: (app, n) =>
    enterMedication(app, drug(n), {
      startDate: '2027-03-01',
      line: { often: 'days', every: String(2 + (n % 3)), count: '1', times: ['12:00'] },
    }),
  stop: (app, n) => planFor(app, drug(n)) && enterMedication(app, drug(n), { stopDate: dayFrom(app, n % 3) }),
  async delete(app, n, asked) {
    asked.delete(drug(n))
    await deleteMedication(app, drug(n))
  },
  book: (app, n) =>
    book(
      app,
      'visit',
      [1, 3].map(days => `${dayFrom(app, days + (n % 3))} 1${n % 5}:30`),
    ),
  take(app, n) {
    const [plan, today] = [planFor(app, drug(n)), dayFrom(app, 0)]
    return plan && logAsTaken(app, doseRows(plan, [], { from: today, to: today }).slice(-1))
  },
  async addToCalendar(app, n, asked) {
    const id = linkable(n)
    asked.set(id, asked.get(id) || undefined)
    await addToCalendar(app, id, { details: true })
    asked.set(id, planFor(app, id) || app.records.get(appointments, id) ? true : undefined)
  },
  async removeFromCalendar(app, n, asked) {
    asked.delete(linkable(n))
    await removeEvents(app, [linkable(n)])
    asked.set(linkable(n), false)
  },
  setNotifications: ({ records }, n) => saveReminderSettings(records, { notifies: n % 4 > 0, details: true }),
  reconcile: (app, n) => app.reconcile(n % 2 === 0),
  acceptOffers,
  changeIds: ({ device }) => device.calendar.renumber(),
  wait: ({ device: { clock } }, n) => clock.set(clock.now() + n * HOUR),
  async eraseAll(app, n, asked) {
    if (n % 3 === 0) {
      asked.clear()
      await eraseAll(app)
    }
  },
}

async function expectEqualToPlan({ records, device }, asked) {
  const now = device.clock.now()
  const range = { from: dayOf(now), to: addDays(dayOf(now), DAYS_COMPARED) }
  const soon = rings =>
    rings
      .filter(([at]) => at > now && at < now + DAYS_COMPARED * DAY)
      .map(([at, text]) => `${isoOf(at)} ${text}`)
      .sort()
  const ringOf = (id, { day, time, amount }) => [instantAt(day, time), `${id} ${amount.value} mg`]
  const inCalendar = ({ id }) => asked.get(id) ?? records.get(calendarLinks, id)
  const visits = list => list.flatMap(({ sessions }) => sessions.map(({ day, time }) => instantAt(day, time)))

  // Delete all on full storage has nowhere to note which events it could not remove, and shows a warning instead.
  if (!(await device.storage.hasFlag('events-remain'))) {
    const agenda = await device.calendar.agenda(now + DAYS_COMPARED * DAY)
    expect(
      soon(
        agenda.flatMap(({ occurrences, title }) =>
          occurrences.map(at => [Date.parse(at), title.startsWith('drug') ? title : 'visit']),
        ),
      ),
    ).toEqual(
      soon([
        ...allPlans(records)
          .filter(inCalendar)
          .flatMap(plan => dosesBetween(plan, range).map(dose => ringOf(plan.id, dose))),
        ...visits(records.all(appointments).filter(inCalendar)).map(at => [at, 'visit']),
      ]),
    )
  }

  const logs = await records.read(doseLog)
  const pending = await device.notifications.pending()
  const planned = [
    ...allPlans(records)
      .flatMap(plan => doseRows(plan, logs, range))
      .flatMap(({ plan, planned: dose, logged }) => (logged ? [] : [ringOf(plan.id, dose)])),
    ...visits(records.all(appointments)).map(at => [at - 2 * HOUR, 'visit']),
  ]
  expect(
    soon([
      ...pending
        .filter(({ id }) => id.startsWith('doses'))
        .flatMap(({ at, body }) => body.split('\n').map(line => [at, line])),
      ...pending.filter(({ id }) => id.endsWith('/day')).map(({ at }) => [at, 'visit']),
    ]),
  ).toEqual(records.single(reminderSettings).notifies ? soon(planned) : [])
}

const faults = fc.option(
  fc.record({
    at: fc.integer({ min: 1, max: 12 }),
    kind: fc.constantFrom('fails', 'fills', 'killsBefore', 'killsAfter'),
  }),
  { freq: 3 },
)
const names = fc.constantFrom(...Object.keys(STEPS), 'prescribe', 'addToCalendar', 'acceptOffers')
const steps = fc.array(fc.record({ name: names, n: fc.nat(59), fault: faults }), { maxLength: 25, size: 'max' })
const SETTING_UP = [
  { name: 'prescribe', n: 0 },
  { name: 'addToCalendar', n: 0 },
  { name: 'setNotifications', n: 1 },
  { name: 'reconcile', n: 0 },
]

test(
  'after any edits, kills, full storage and changed ids, one healthy start leaves every reminder equal to the plan',
  () =>
    fc.assert(
      fc.asyncProperty(steps, async sequence => {
        const { sound, device, state } = createFaultyPhone()
        const asked = new Map()
        let app = await launch(device)
        for (const { name, n, fault } of [...SETTING_UP, ...sequence]) {
          Object.assign(state, { fault, count: 0 })
          try {
            await STEPS[name](app, n, asked)
          } catch (error) {
            if (!fault || state.count < fault.at) {
              throw error
            }
          }
          const { dead } = state
          Object.assign(state, { fault: undefined, dead: false })
          sound.switches.setState({ storage: 'working' })
          app = dead ? await launch(device) : app
        }

        const healthy = await launch(sound)
        await healthy.reconcile(true)
        await acceptOffers(healthy)
        await expectEqualToPlan(healthy, asked)
        expect(['deleted', 'outdated', 'waiting', 'leftover'].flatMap(createOffers(healthy).due)).toEqual([])
      }),
      { seed: 15, numRuns: RUNS },
    ),
  60_000 + RUNS * 2000,
)
