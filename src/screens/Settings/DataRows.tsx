import { appLock } from '@/entities/app-lock'
import { backupState } from '@/features/back-up'
import { t } from '@/shared/i18n'
import { formatInstant } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { ListRow } from '@/shared/ui'
import { ExportRow } from './ExportRow'

export function DataRows() {
  const router = useRouter()
  const { lastSavedAt } = useSingle(backupState)
  const lock = useSingle(appLock)
  return (
    <>
      <ListRow
        icon='lock'
        label={t('lock.title')}
        detail={t(lock.on ? 'lock.on' : 'lock.off')}
        onPress={() => router.navigate('AppLock')}
      />
      <ListRow
        icon='download'
        label={t('backup.backUp')}
        detail={lastSavedAt ? t('backup.lastSaved', { when: formatInstant(lastSavedAt) }) : t('backup.neverSaved')}
        onPress={() => router.navigate('Backup')}
      />
      <ListRow
        icon='upload'
        label={t('backup.restore')}
        detail={t('backup.fromFile')}
        onPress={() => router.navigate('Restore')}
      />
      <ExportRow />
      <ListRow icon='trash-2' danger label={t('erase.title')} onPress={() => router.navigate('EraseAll')} />
    </>
  )
}
