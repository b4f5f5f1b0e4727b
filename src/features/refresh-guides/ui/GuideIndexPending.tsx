import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { EmptyState, Loading, Page } from '@/shared/ui'
import { useDownloadStatus, useGuideDownloads } from '../model/hooks'
import { RetryState } from './RetryState'

/** Stands in for the list of guides until it has arrived once. */
export function GuideIndexPending({ header }: { header?: ReactNode }) {
  const downloads = useGuideDownloads()
  const { listing, listSetback } = useDownloadStatus()

  if (downloads.inUse().length === 0) {
    return (
      <Page>
        {header}
        <EmptyState icon='book-open' title={t('guides.noServiceTitle')} message={t('guides.noService')} />
      </Page>
    )
  }
  return listing || !listSetback ? (
    <Loading label={t('guides.gettingList')} />
  ) : (
    <Page>
      {header}
      <RetryState title={t('guides.needConnection')} setback={listSetback} onRetry={() => downloads.catchUp()} />
    </Page>
  )
}
