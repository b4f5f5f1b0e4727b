import { useEffect, useState } from 'react'
import type { GuideRef } from '@/entities/guide'
import { useOnline } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Loading, Page } from '@/shared/ui'
import { useGuideDownloads, useLanguageStatus } from '../model/hooks'
import { RetryState } from './RetryState'

/** Stands in for an opened guide that is not on the phone, and fetches it ahead of the others. */
export function GuideTextPending({ guide: { id, language } }: { guide: GuideRef }) {
  const downloads = useGuideDownloads().languages[language]
  const { textSetback } = useLanguageStatus(language)
  const online = useOnline()
  const [retries, setRetries] = useState(0)
  const [failedAttempt, setFailedAttempt] = useState<string>()
  const attempt = [id, online, retries].join()

  useEffect(() => {
    downloads.fetchFirst(id).then(arrived => arrived || setFailedAttempt(attempt))
  }, [downloads, id, attempt])

  return online && failedAttempt !== attempt ? (
    <Loading label={t('guides.downloadingGuide')} />
  ) : (
    <Page>
      <RetryState title={t('guides.notDownloaded')} setback={textSetback} onRetry={() => setRetries(retries + 1)} />
    </Page>
  )
}
