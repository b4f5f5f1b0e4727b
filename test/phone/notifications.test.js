import { Linking } from 'react-native'
import { AlarmType } from 'react-native-notify-kit'
import { createNotifications as createStandIn } from '@dev/standIns/notifications'
import { memoryShelf } from '@dev/standIns/shelf'
import { createSwitches } from '@dev/standIns/switches'
import { createNotifications } from '@/app/phone/notifications'
import { setLanguage } from '@/shared/i18n'
import { HOUR, numbersFrom } from '@/shared/lib'
import { asSeen, notificationCentre, press, ringDue } from './doubles/notifications'
import { IOS } from './doubles/phone'

const START = Date.parse('2027-03-10T15:00:00Z')
let now

beforeEach(() => {
  now = START
  jest.spyOn(Date, 'now').mockImplementation(() => now)
})
afterEach(() => Date.now.mockRestore())

const inHours = (hours, fields) => ({
  id: `in-${hours}`,
  at: START + hours * HOUR,
  title: 'Your dose',
  body: 'Drug 5 mg',
  actions: ['taken', 'snooze'],
  data: '{"kind":"doses"}',
  ...fields,
})

function phoneSubject() {
  return {
    port: createNotifications(),
    setAccess: ({ allowed, exact }) => Object.assign(notificationCentre, { allowed, answer: allowed, exact }),
    wait: hours => ringDue((now += hours * HOUR)),
    answer: ({ id }, action) => press(id, action === 'open' ? 'default' : action),
  }
}

function standInSubject() {
  const switches = createSwitches()
  const port = createStandIn(memoryShelf(), switches, { now: () => now })
  return {
    port,
    setAccess: ({ allowed, exact }) =>
      switches.setState({ notifications: (!allowed && 'denied') || (exact ? 'allowed' : 'inexact') }),
    wait: hours => (now += hours * HOUR),
    answer: (notification, action) => port.answer({ notification, action }),
  }
}

describe.each([
  ['the phone', phoneSubject],
  ['the stand-in', standInSubject],
])('notifications on %s', (_, create) => {
  let port, setAccess, wait, answer
  beforeEach(() => {
    ;({ port, setAccess, wait, answer } = create())
  })

  test('come back unchanged, soonest first, and one replaces another with its id', async () => {
    const moved = inHours(5, { id: 'in-1', body: 'A & <b>\nB' })
    await port.schedule([inHours(3), inHours(1), inHours(2)])
    await port.schedule([moved])
    expect(await port.pending()).toEqual([inHours(2), inHours(3), moved])
  })

  test('ring at their time, or at once when that has just passed', async () => {
    await port.schedule([inHours(0), inHours(1), inHours(2)])
    expect(await port.shown()).toEqual([inHours(0)])
    wait(1)
    expect([await port.shown(), await port.pending()]).toEqual([[inHours(0), inHours(1)], [inHours(2)]])
  })

  test('can be cancelled whether pending or shown, some or all', async () => {
    await port.schedule([1, 2, 3, 4].map(hours => inHours(hours)))
    wait(2)
    await port.cancel([])
    await port.cancel(['in-1', 'in-3', 'unknown'])
    expect([await port.shown(), await port.pending()]).toEqual([[inHours(2)], [inHours(4)]])
    await port.cancelAll()
    expect([await port.shown(), await port.pending()]).toEqual([[], []])
  })

  test('are all kept up to the limit', async () => {
    await port.schedule(numbersFrom(1, port.limit).map(hours => inHours(hours)))
    expect(await port.pending()).toHaveLength(port.limit)
  })

  test.each(['open', 'taken', 'snooze'])('hand the answer "%s" to the listener, once', async action => {
    const onAnswer = jest.fn()
    port.listen({ onAnswer, onWake: jest.fn() })
    await port.schedule([inHours(1)])
    wait(1)
    await answer(inHours(1), action)
    expect(onAnswer.mock.calls).toEqual([[{ action, notification: inHours(1) }]])
    expect(await port.shown()).toEqual([])
  })

  test('tell of a refusal, and then do not show', async () => {
    expect(await port.requestAccess()).toEqual({ allowed: true, exact: true })
    await port.schedule([inHours(1)])
    setAccess({ allowed: false, exact: true })
    wait(1)
    expect([await port.access(), await port.requestAccess()]).toMatchObject([{ allowed: false }, { allowed: false }])
    expect(await port.shown()).toEqual([])
  })

  test('tell of missing exact alarms, which iOS does not have', async () => {
    setAccess({ allowed: true, exact: false })
    expect(await port.access()).toEqual({ allowed: true, exact: IOS && create === phoneSubject })
  })
})

test('the user’s words stay text, and the buttons are in the app’s language', async () => {
  const body = 'Iron <b>& zinc\nSenna'
  const seen = () => asSeen(notificationCentre.pending.get('in-1').notification)
  setLanguage('es')
  await createNotifications()
    .schedule([inHours(1, { body })])
    .finally(() => setLanguage('en'))
  expect(seen()).toEqual({ title: 'Your dose', body, buttons: ['Tomada', 'Posponer'] })
})

test('each part of the access has its page in the system’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await createNotifications().openSettings('allowed')
  await createNotifications().openSettings('exact')
  expect([openSettings.mock.calls.length, notificationCentre.openedSettings]).toEqual(
    IOS ? [2, []] : [0, ['notifications', 'alarms']],
  )
})

if (!IOS) {
  test('a silenced channel counts as a refusal', async () => {
    notificationCentre.channelBlocked = true
    expect(await createNotifications().access()).toMatchObject({ allowed: false })
  })

  test('alarms are exact even while the phone dozes, and each one that rings wakes the app', async () => {
    const [port, onWake] = [createNotifications(), jest.fn()]
    port.listen({ onAnswer: jest.fn(), onWake })
    await port.schedule([inHours(1)])
    expect(notificationCentre.pending.get('in-1').trigger.alarmManager).toMatchObject({
      type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    })
    ringDue(START + HOUR)
    expect(onWake).toHaveBeenCalledTimes(1)
  })
}
