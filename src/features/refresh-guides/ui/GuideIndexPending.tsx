import { useDevice } from '@/shared/device'
import { EmptyState, Loading, Page } from '@/shared/ui'
import { useDownloadStatus, useGuideDownloads } from '../model/hooks'
import { RetryPage } from './RetryPage'

/** Stands in for the list of guides until it has arrived once. */
export function GuideIndexPending() {
  const downloads = useGuideDownloads()
  const { index } = useDownloadStatus()
  const { guides: service } = useDevice()

  if (!service) {
    return (
      <Page>
        <EmptyState
          icon='book-open'
          title='This copy of Fernway has no guides'
          message='It was built without a guide service. Your questions, medications, symptoms and doctors work as usual.'
        />
      </Page>
    )
  }
  return index === 'untried' || index === 'fetching' ? (
    <Loading label='Getting the guides' />
  ) : (
    <RetryPage title='Guides need a connection the first time' onRetry={() => downloads.catchUp()} />
  )
}
