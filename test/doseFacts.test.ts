import { courses, timelineOf } from '@/entities/course'
import { doseLog, doseRows } from '@/entities/medication'
import { amendMedication, amendmentRules, dosesToDelay } from '@/features/edit-medication'
import {
  courseAmendmentRules,
  courseAmendments,
  placesToDelay,
  placesToResume,
  saveCourses,
} from '@/features/plan-course'
import { asSkipped, asTaken, asUnmarked, extraRow, logAsTaken, saveDoses } from '@/features/take-dose'
import { addDays, dayOf, groupBy, HOUR, numbersFrom, stampAt, stampDay, stampTime, timeOf } from '@/shared/lib'
import { enterCourse, enterMedication, planFor, start } from './support/actions'
import { createTestDevice } from './support/testDevice'

const SEQUENCES = Number(process.env.DOSE_SEQUENCES ?? 20)
const STEPS = 50
const ALL_DAYS = { from: '2027-02-15', to: '2027-05-15' }
const ZONES = ['UTC', 'Pacific/Auckland', 'America/New_York', 'Asia/Kolkata', 'Pacific/Honolulu']
const TIMES = [[], ['08:00'], ['21:00'], ['', ''], ['08:00', '20:00'], ['06:00', '08:00'], ['08:00', '14:00', '22:00']]

const SCHEDULES = {
  pill: ({ pick }, times = pick(TIMES)) => ({
    often: ['onceADay', 'onceADay', 'twiceADay', 'threeADay'][times.length],
    times,
  }),
  chemo: ({ pick }, times = pick(TIMES)) => ({
    often: 'cycle',
    cycleDays: pick(['1', '1-5', '2, 3', '-1 to 2']),
    count: String(times.length || 1),
    times,
  }),
  patch: ({ pick }) => ({
    count: '1',
    times: pick([[], ['09:00']]),
    ...pick([
      { often: 'days', every: pick(['2', '3']), fromLast: true },
      { often: 'days', every: '3', fromLast: false },
      { often: 'weekdays', weekdays: [1, 4] },
      { often: 'asNeeded' },
    ]),
  }),
}

/** What the user said, written down apart from the app. */
const factOf = ({ plan, day, slot, logged }, amount, at) => ({
  medication: plan.id,
  day: slot ? day : dayOf(at),
  answers: logged ? logged.answers : slot,
  amount,
  taken: at && [new Date(at).toISOString(), dayOf(at), timeOf(at)],
})

/** Each gives its undo. */
const LOGS = {
  async tick({ services, facts, rows, now, today }) {
    const open = rows.filter(({ day, logged }) => day === today && !logged).slice(0, 2)
    open.forEach(row => facts.set(row.id, factOf(row, row.amount, now)))
    return (await logAsTaken(services, open)).undo
  },
  correct({ services, facts, row, now, pick }) {
    const [amount, at] = [{ value: pick([1, 2, 3]), unit: 'mg' }, now - pick([0, 3, 20]) * HOUR]
    facts.set(row.id, factOf(row, amount, at))
    return saveDoses(services, [asTaken(row, { amount, taken: stampAt(at) })])
  },
  extra: step => LOGS.correct({ ...step, row: extraRow(step.plan, step.today) }),
  skip({ services, facts, row }) {
    return row.slot && facts.set(row.id, factOf(row, row.amount)) && saveDoses(services, [asSkipped(row)])
  },
  clear({ services, facts, row }) {
    facts.delete(row.id)
    return saveDoses(services, [asUnmarked(row)])
  },
}

const EDITS = {
  correction: step => enterMedication(step.services, step.plan.id, { line: step.line }),
  newDose: ({ services, plan, line, day, pick }) =>
    enterMedication(services, plan.id, { line, takeover: { from: day, countsAfresh: pick([true, false]) } }),
  newStart: ({ services, plan, pick }) =>
    enterMedication(services, plan.id, { startDate: pick(['2027-02-24', '2027-02-25', '2027-02-26']) }),
  amend({ services, plan, today, day, lastTaken, pick }) {
    const due = pick(dosesToDelay(plan, today, lastTaken(plan.id)))?.due
    const values = { from: day, until: pick([undefined, addDays(day, 2)]), due, days: '2', reason: '' }
    const kind = pick(['pause', 'resume', 'resume', 'stop', ...(due ? ['delay', 'delay'] : [])])
    const { data } = amendmentRules(kind, plan, { values, today }).safeParse(values)
    return data && amendMedication(services, data)
  },
  takeBack: ({ services, plan }) =>
    amendMedication(services, { ...plan.medication, pauses: [], delays: [], stopDate: undefined }),
  amendCourse({ services, today, day, lastTaken, pick }) {
    const all = services.records.all(courses)
    const situation = { timeline: timelineOf(all[0], all), all, today, lastTaken: lastTaken('chemo') }
    const offered = courseAmendments(situation)
    const kind = pick([...offered, ...offered.slice(0, -1), ...offered.slice(0, -1)])
    const place = pick(kind === 'resume' ? placesToResume(situation, day) : placesToDelay(situation))?.day
    const values = { day, place, days: '3', reason: '', followers: 'moveUp' }
    const edit = kind && courseAmendmentRules(kind, situation, values).safeParse(values).data
    return edit && saveCourses(services, edit, true)
  },
  correctCourse: ({ services, pick }) => enterCourse(services, 'course', { cycleLength: pick(['6', '7', '8']) }),
}

const TIME = {
  wait: ({ services, now, pick }) => services.device.clock.set(now + pick([5, 14, 30, 70]) * HOUR),
  travel: ({ pick }) => setTimeZone(pick(ZONES)),
}

const ACTIONS = { ...LOGS, ...EDITS, ...TIME }
const NAMES = [...Object.keys(ACTIONS), 'tick', 'tick', 'correct', 'wait', 'wait', 'wait']

async function shownRows(services) {
  const logs = await services.records.readLog(doseLog, {})
  return Object.keys(SCHEDULES).flatMap(id => doseRows(planFor(services, id), logs, ALL_DAYS))
}

function expectFacts(rows, facts) {
  const answered = rows.filter(({ logged }) => logged)
  const shown = answered.map(({ id, plan, day, amount, logged: { answers, taken } }) => [
    id,
    { medication: plan.id, day, answers, amount, taken: taken && [taken.at, stampDay(taken), stampTime(taken)] },
  ])
  expect(Object.fromEntries(shown)).toEqual(Object.fromEntries(facts))
  // Two rows with one id would let a tick on one overwrite the other.
  expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length)
}

const unmarkedByDay = rows =>
  groupBy(
    rows.filter(({ logged }) => !logged),
    ({ plan, day }) => `${day} ${plan.id}`,
  )

/** With no dose logged there is no past to keep, and a schedule is simply as it is typed. */
function daysThatGained(before, after, today) {
  const had = unmarkedByDay(before)
  const kept = new Set(before.flatMap(({ plan, logged }) => (logged ? plan.id : [])))
  return [...unmarkedByDay(after.filter(({ plan, day }) => day < today && kept.has(plan.id)))]
    .filter(([key, { length }]) => length > (had.get(key)?.length ?? 0))
    .map(([key]) => key)
}

test.each(numbersFrom(1, SEQUENCES))('logged doses stay as they were logged, in sequence %i', async seed => {
  let state = seed * 7919
  const pick = list => list[Math.floor(((state = (state * 48271) % 2147483647) / 2147483647) * list.length)]
  const services = await start(createTestDevice('2027-03-01T09:00:00Z'))
  await enterCourse(services, 'course', { startDate: '2027-03-01', cycleLength: '7', cycleCount: '6' })
  for (const [id, scheduleOf] of Object.entries(SCHEDULES)) {
    const placed = id === 'chemo' ? { courseId: 'course' } : { startDate: '2027-03-01' }
    await enterMedication(services, id, { line: scheduleOf({ pick }), ...placed })
  }
  let facts = new Map()
  let before = await shownRows(services)

  for (const number of numbersFrom(1, STEPS)) {
    const now = services.device.clock.now()
    const [name, today, plan] = [pick(NAMES), dayOf(now), planFor(services, pick(Object.keys(SCHEDULES)))]
    const rows = before.filter(each => each.plan.id === plan.id && each.day <= today).slice(-5)
    const row = pick(rows) ?? extraRow(plan, today)
    const line = { ...SCHEDULES[plan.id]({ pick }), amount: pick(['10', '15', '20']) }
    const lastTaken = id => before.findLast(each => each.plan.id === id && each.slot && each.logged?.taken)?.day ?? ''
    const [earlier, day] = [new Map(facts), addDays(today, pick([-2, 0, 0, 1, 3]))]

    const undo = await ACTIONS[name]({ services, facts, plan, rows, row, line, now, today, day, lastTaken, pick })
    if (name in LOGS && undo && pick([true, false, false, false])) {
      await undo()
      facts = earlier
    }

    const after = await shownRows(services)
    // Clearing a dose unmarks its day, and a patch that counts from the last one is meant to follow its log.
    const recounted = name in LOGS && plan.lines.some(dated => dated.line.days.fromLast)
    const asked = key => key.endsWith(plan.id) && (recounted || (name === 'clear' && key.startsWith(row.day)))
    const gained = daysThatGained(before, after, today).filter(key => !asked(key))
    expectFacts(after, facts)
    expect({ number, name, gained }).toEqual({ number, name, gained: [] })
    before = after
  }

  expectFacts(await shownRows(await start(services.device)), facts)
})
