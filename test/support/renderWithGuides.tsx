import { act, render } from '@testing-library/react-native'
import { GuideDownloadsProvider } from '@/features/refresh-guides'
import { DeviceContext } from '@/shared/device'
import { RecordsContext } from '@/shared/records'
import { OverlayProvider } from '@/shared/ui'
import { openRecords } from './testDevice'

/** Draws one part of the app, and lets the first download finish. */
export async function renderWithGuides(device, element) {
  render(
    <DeviceContext value={device}>
      <RecordsContext value={await openRecords(device)}>
        <GuideDownloadsProvider>
          <OverlayProvider>{element}</OverlayProvider>
        </GuideDownloadsProvider>
      </RecordsContext>
    </DeviceContext>,
  )
  await act(() => new Promise(resolve => setTimeout(resolve)))
}
