import { useStore } from 'zustand'
import { t, useLanguage, type LabelKey } from '@/shared/i18n'
import { ExplainedError, listInWords } from '@/shared/lib'
import { useRecords, type Damage } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, NoticeLine, useAnnouncement, useDialogs, useToast, type Action, type Option } from '@/shared/ui'

const MOST_NAMED = 3

const EXPLANATIONS: Record<Damage['cause'], LabelKey> = {
  unparsable: 'storage.whyDamaged',
  invalid: 'storage.whyDamaged',
  unreadable: 'storage.whyUnreadable',
  outdated: 'storage.whyOutdated',
  newer: 'storage.whyNewer',
  missing: 'storage.whyMissing',
}

export function DamageNotice() {
  useLanguage()
  const records = useRecords()
  const router = useRouter()
  const toast = useToast()
  const { ask } = useDialogs()
  const damage = useStore(records.status, status => status.damage)
  const labels = [...new Set(damage.map(({ label }) => t(label)))]
  const named = { records: labels.length > MOST_NAMED ? t('storage.records') : listInWords(labels) }
  const text = damage.length > 0 ? t('storage.damageLine', named) : undefined
  useAnnouncement(text)

  const handleRetry = async () => {
    await records.open()
    if (records.status.getState().damage.length > 0) {
      throw new ExplainedError(t('storage.stillUnreadable'))
    }
    toast.show(t('storage.allBack'))
  }

  const handleSetAside = async () => {
    await records.change(change => change.setDamageAside())
    toast.show(t('storage.wasSetAside'))
  }

  const handleDetails = async () => {
    const has = (...causes: Damage['cause'][]) => damage.some(({ cause }) => causes.includes(cause))
    const answers: Option<Action>[] = [
      { label: t('common.retry'), value: handleRetry },
      { label: t('shell.restore'), value: () => router.navigate('Restore') },
      ...(has('invalid', 'unparsable') ? [{ label: t('storage.setAside'), value: handleSetAside }] : []),
      ...(has('missing') ? [{ label: t('storage.startAgain'), value: () => records.acceptLoss(), danger: true }] : []),
    ]
    const message = [...new Set(damage.map(({ cause }) => t(EXPLANATIONS[cause])))].join('\n\n')
    const action = await ask({ title: t('storage.damageTitle', named), message, no: t('common.close') }, answers)
    await action?.()
  }

  return text ? (
    <NoticeLine tone='warning' text={text} action={t('storage.details')} onPress={handleDetails}>
      <Button look='plain' tone='warning' label={t('common.retry')} onPress={handleRetry} />
    </NoticeLine>
  ) : null
}
