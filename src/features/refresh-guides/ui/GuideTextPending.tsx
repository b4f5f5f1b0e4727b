import { useEffect, useState } from 'react'
import { useOnline } from '@/shared/device'
import { Loading } from '@/shared/ui'
import { useGuideDownloads } from '../model/hooks'
import { RetryPage } from './RetryPage'

/** Stands in for an opened guide that is not on the phone, and fetches it ahead of the others. */
export function GuideTextPending({ guideId }: { guideId: string }) {
  const downloads = useGuideDownloads()
  const online = useOnline()
  const [retries, setRetries] = useState(0)
  const [failedAttempt, setFailedAttempt] = useState<string>()
  const attempt = [guideId, online, retries].join()

  useEffect(() => {
    downloads.fetchFirst(guideId).then(arrived => arrived || setFailedAttempt(attempt))
  }, [downloads, guideId, attempt])

  return online && failedAttempt !== attempt ? (
    <Loading label='Downloading this guide' />
  ) : (
    <RetryPage title='This guide has not downloaded yet' onRetry={() => setRetries(retries + 1)} />
  )
}
