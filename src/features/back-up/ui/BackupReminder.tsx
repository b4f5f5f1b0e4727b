import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, daysBetween } from '@/shared/lib'
import { useRecords, useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { IconButton, NoticeLine } from '@/shared/ui'
import { backupState } from '../model/backupState'

const DAYS_BEFORE_REMINDER = 30

export function BackupReminder() {
  const records = useRecords()
  const router = useRouter()
  const today = useToday()
  const { unbackedSince, lastSavedAt } = useSingle(backupState)
  const handleDismiss = () => records.change(change => change.patchSingle(backupState, { unbackedSince: undefined }))

  return unbackedSince && daysBetween(dayOf(unbackedSince), today) >= DAYS_BEFORE_REMINDER ? (
    <NoticeLine
      tone='brand'
      text={t(lastSavedAt ? 'backup.newerOnlyHere' : 'backup.onlyHere')}
      action={t('backup.backUp')}
      onPress={() => router.navigate('Backup')}
    >
      <IconButton icon='x' label={t('backup.dismiss')} color='quiet' onPress={handleDismiss} />
    </NoticeLine>
  ) : null
}
