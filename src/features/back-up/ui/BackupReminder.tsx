import { useToday } from '@/shared/device'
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
      text={`Your ${lastSavedAt ? 'newer records' : 'records'} exist only on this phone.`}
      action='Back up'
      onPress={() => router.navigate('Backup')}
    >
      <IconButton icon='x' label='Dismiss' color='quiet' onPress={handleDismiss} />
    </NoticeLine>
  ) : null
}
