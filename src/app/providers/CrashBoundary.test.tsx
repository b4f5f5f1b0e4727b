import { fireEvent, render, screen } from '@testing-library/react-native'
import { createTestDevice } from '../../../test/support/testDevice'
import { createApp } from '../createApp'

const mockScreen = jest.fn()
jest.mock('@/screens/GuideList', () => ({ GuideListScreen: () => mockScreen() }))

test('a screen that fails to draw gives way to a calm page, and the way back loses nothing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  mockScreen.mockImplementation(() => {
    throw new Error('Cannot read the dose of undefined')
  })
  const device = { ...createTestDevice(), guides: undefined }
  const App = createApp(device)
  render(<App />)
  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }))

  expect(await screen.findByText('Everything you have saved is safe.')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Show details' }))
  expect(screen.getByText(/^Error\smockScreen/)).toBeOnTheScreen()
  expect(screen.queryByText(/dose|undefined/)).toBeNull()
  const saved = new Map(device.values)
  expect(saved.size).toBeGreaterThan(0)

  fireEvent.press(screen.getByRole('button', { name: 'Back to Fernway' }))
  expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen()

  mockScreen.mockReturnValue(null)
  fireEvent.press(screen.getByRole('button', { name: 'Back to Fernway' }))
  expect(await screen.findByRole('tab', { name: 'Guides' })).toBeSelected()
  expect(device.values).toEqual(saved)
})
