import { restoreBackup } from '@/features/back-up'
import { t } from '@/shared/i18n'
import { formatInstant, listInWords } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { TaskPage, useUnbrokenTask } from '@/shared/tasks'
import { Banner, Button, Card, Note, Page, Text, useToast } from '@/shared/ui'
import { countsOf, CountTable, type Checked } from './CountTable'

export function ConfirmRestore({ backup, onPhone }: Checked) {
  const services = useServices()
  const router = useRouter()
  const toast = useToast()
  const task = useUnbrokenTask()
  const counts = countsOf({ backup, onPhone })
  const unreadable = listInWords(onPhone.unsound.map(label => t(label)))
  const replaces = Boolean(unreadable) || counts.some(({ here }) => here > 0)
  const losesSome = counts.some(({ inFile, here }) => here > inFile)

  // Not back to the screen beneath: the welcome is gone once the phone's settings turn out to be readable.
  const startOver = () =>
    router.reset({
      routes: router
        .getState()
        .routeNames.slice(0, 1)
        .map(name => ({ name })),
    })

  const handleRestore = async () => {
    await task.run(onProgress => restoreBackup(services, backup, onProgress))
    toast.show(t('backup.restored'))
    startOver()
  }

  if (task.share !== undefined) {
    return <TaskPage icon='upload' title={t('backup.restoring')} message={t('storage.keepOpen')} share={task.share} />
  }
  return (
    <Page>
      <Card>
        <Text role='heading' variant='heading'>
          {t('backup.madeAt', { when: formatInstant(backup.madeAt) })}
        </Text>
        {counts.length > 0 ? <CountTable counts={counts} /> : <Text>{t('backup.holdsNothing')}</Text>}
      </Card>
      {backup.incomplete && <Banner title={t('backup.incomplete')} message={t('backup.wasIncomplete')} />}
      {replaces ? (
        <Banner
          title={t('backup.replacesAll')}
          message={t(losesSome ? 'backup.phoneHoldsMore' : 'common.cannotBeUndone')}
        >
          {unreadable ? <Text variant='strong'>{t('backup.replacesUnreadable', { records: unreadable })}</Text> : null}
        </Banner>
      ) : (
        <Note variant='body'>{t('backup.replacesNothing')}</Note>
      )}
      <Button
        label={t(replaces ? 'backup.replaceAndRestore' : 'backup.restore')}
        tone={replaces ? 'danger' : 'brand'}
        onPress={handleRestore}
      />
      <Button
        look='outlined'
        label={t('common.cancel')}
        onPress={() => (router.canGoBack() ? router.goBack() : startOver())}
      />
    </Page>
  )
}
