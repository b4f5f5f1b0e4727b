import { fireEvent, screen } from '@testing-library/react-native'
import { renderWithGuides } from '../../../../test/support/renderWithGuides'
import { createTestDevice } from '../../../../test/support/testDevice'
import { GuideIndexPending, RefreshGuidesRow } from '..'

test('a build with no guide service says so, and offers no Retry', async () => {
  await renderWithGuides(
    { ...createTestDevice(), guides: undefined },
    <>
      <GuideIndexPending />
      <RefreshGuidesRow />
    </>,
  )
  expect(screen.getByText('This copy of Fernway has no guides')).toBeOnTheScreen()
  expect(screen.getByText('Not updated yet This copy of Fernway has no guide service')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})

test('the row shows when guides last all arrived, the progress, and what is left', async () => {
  const device = createTestDevice('2027-03-10T15:00:00Z')
  await renderWithGuides(device, <RefreshGuidesRow />)
  expect(screen.getByText(/^Last updated: Today at (15:00|3:00\sPM)$/)).toBeOnTheScreen()

  const { fetchGuide } = device.guides
  let refuse
  device.guides.fetchGuide = id => (id === 'colon' ? new Promise((_, reject) => (refuse = reject)) : fetchGuide(id))
  device.clock.set('2027-03-10T16:30:00Z')
  fireEvent.press(screen.getByRole('button', { name: /^Refresh guides/ }))
  expect(await screen.findByText(/:00.* 129 of 130 downloaded$/)).toBeOnTheScreen()

  refuse(new Error('500'))
  expect(
    await screen.findByText(/^Last updated: Today at (15:00|3:00\sPM) 1 guide still to download$/),
  ).toBeOnTheScreen()
})
