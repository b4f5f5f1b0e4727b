import { useOnline } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Button, EmptyState, useToast, type Action } from '@/shared/ui'
import { describeSetback } from '../model/describeSetback'
import type { Setback } from '../model/serviceLine'

interface RetryStateProps {
  title: string
  /** Without one, the download worked and its copy could not be read back. */
  setback: Setback | undefined
  onRetry: Action
}

export function RetryState({ title, setback, onRetry }: RetryStateProps) {
  const online = useOnline()
  const toast = useToast()
  const cause = setback ? describeSetback(setback) : t('guides.unreadable')
  const handleRetry = online ? onRetry : () => toast.show(t('guides.stillOffline'))
  const retry = <Button label={t('common.retry')} icon='refresh-cw' onPress={handleRetry} />

  return setback?.cause === 'unsaved' ? (
    <EmptyState icon='hard-drive' title={t('guides.notSaved')} message={cause}>
      {retry}
    </EmptyState>
  ) : (
    <EmptyState icon={online ? 'cloud-off' : 'wifi-off'} title={title} message={online ? cause : t('guides.connect')}>
      {retry}
    </EmptyState>
  )
}
