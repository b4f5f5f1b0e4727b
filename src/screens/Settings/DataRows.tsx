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
  return (
    <>
      <ListRow
        icon='download'
        label={t('backup.backUp')}
        detail={lastSavedAt ? `Last saved ${formatInstant(lastSavedAt)}` : 'No backup has been saved'}
        onPress={() => router.navigate('Backup')}
      />
      <ListRow
        icon='upload'
        label={t('backup.restore')}
        detail='From a backup file'
        onPress={() => router.navigate('Restore')}
      />
      <ExportRow />
      <ListRow icon='trash-2' danger label={t('erase.title')} onPress={() => router.navigate('EraseAll')} />
    </>
  )
}
