import { fireEvent, render, screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/support/testDevice'
import { createApp } from './createApp'

function launch(device) {
  const App = createApp(device)
  return render(<App />)
}

test('the disclaimer is asked once', async () => {
  const device = { ...createTestDevice(), guides: undefined }
  const first = launch(device)
  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }))
  await screen.findByRole('tab', { name: 'Guides' })
  first.unmount()

  launch(device)
  expect(await screen.findByRole('tab', { name: 'Guides' })).toBeSelected()
})
