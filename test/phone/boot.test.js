import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AppRegistry, DeviceEventEmitter } from 'react-native'
import { filesOnPhone } from './doubles/files'
import { ModalHost as mockModalHost } from './doubles/ModalHost'
import { IOS, phone } from './doubles/phone'
import { readPhoto } from './doubles/photos'

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.unmock('react-native/Libraries/Modal/Modal')
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => mockModalHost)

const PATIENTLY = { timeout: 10_000 }

function boot() {
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../index')
  const [, provideApp] = register.mock.calls.findLast(([name]) => name === 'main')
  const Fernway = provideApp()
  render(<Fernway />)
}

const find = (role, name) => screen.findByRole(role, { name }, PATIENTLY)

async function press(control) {
  fireEvent.press(control)
  await act(() => new Promise(resolve => setTimeout(resolve)))
}

const tap = async (name, role = 'button') => press(await find(role, name))

async function pickTime(field, time) {
  phone.pickedTime = Date.parse(`2024-01-15T${time}`)
  await tap(field)
  if (IOS) {
    const { onChange } = screen.UNSAFE_getByType('RNDateTimePicker').props
    act(() => onChange({ nativeEvent: { timestamp: phone.pickedTime } }))
    // The testing library heeds the `aria-hidden` of the sheet underneath, which a native modal never receives.
    await press(screen.getByLabelText('Done', { includeHiddenElements: true }))
  }
}

const goBack = () => (IOS ? tap('Back') : act(() => Promise.resolve(DeviceEventEmitter.emit('hardwareBackPress'))))

test('the phone entry boots, and saves a medication with a photo and a calendar event', async () => {
  const complaints = jest.spyOn(console, 'error')
  phone.calendarAccess = 'undetermined'
  boot()
  await tap('I understand')
  expect(phone.launchScreenShown).toBe(false)
  expect(await screen.findByText(/guide service/i, {}, PATIENTLY)).toBeOnTheScreen()

  await tap('Medications', 'tab')
  await tap('Add medication')
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ondansetron')
  fireEvent.changeText(screen.getByLabelText('Dose'), '8')
  await goBack()
  await tap('Keep editing')

  await tap('Add photo')
  await tap('Take a photo')
  await find('button', 'Enlarge photo 1')
  const { source } = await waitFor(() => screen.UNSAFE_getByType('Image').props, PATIENTLY)

  await tap('Add to calendar')
  await pickTime(/^Time of dose/, '21:15')
  await tap('Add')
  await screen.findByText('Added to your calendar', {}, PATIENTLY)
  await tap('Save')
  await screen.findByText('Medication saved', {}, PATIENTLY)

  expect(phone.events).toMatchObject([{ title: 'Medication reminder', calendarId: '2', rule: 'FREQ=DAILY;INTERVAL=1' }])
  expect(new Date(phone.events[0].start).toISOString()).toContain('T21:15')
  expect(phone.events[0].alarmsBefore).toEqual([0])
  expect(readPhoto(source.uri)).toEqual({ width: 1600, height: 1200, format: 'jpeg', compress: 0.7 })

  const [medication] = [...phone.values]
    .filter(([key]) => /^medications\b/.test(key))
    .flatMap(([, text]) => JSON.parse(text).records)
  expect(medication).toMatchObject({
    name: 'Ondansetron',
    prescriptions: [{ lines: [{ doses: [{ time: '21:15', amount: { value: 8 } }] }] }],
    calendarEventId: phone.events[0].id,
  })
  expect(filesOnPhone()).toEqual([`documents/private/${medication.photoUris[0]}`])
  expect(complaints).not.toHaveBeenCalled()
})
