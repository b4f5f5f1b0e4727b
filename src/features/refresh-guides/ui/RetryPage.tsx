import { useOnline } from '@/shared/device'
import { Button, EmptyState, Page, useToast, type Action } from '@/shared/ui'
import { useDownloadStatus } from '../model/hooks'

export function RetryPage({ title, onRetry }: { title: string; onRetry: Action }) {
  const { storageFull } = useDownloadStatus()
  const online = useOnline()
  const toast = useToast()
  const cause = online
    ? 'The guide service did not answer. Please try again in a little while.'
    : 'Connect to Wi-Fi or mobile data. Once downloaded, guides work offline.'
  const retry = (
    <Button label='Retry' icon='refresh-cw' onPress={online ? onRetry : () => toast.show('You are still offline')} />
  )

  return (
    <Page>
      {storageFull ? (
        <EmptyState
          icon='hard-drive'
          title='Guides could not be saved'
          message='The phone’s storage may be full. Free some space and try again.'
        >
          {retry}
        </EmptyState>
      ) : (
        <EmptyState icon={online ? 'cloud-off' : 'wifi-off'} title={title} message={cause}>
          {retry}
        </EmptyState>
      )}
    </Page>
  )
}
