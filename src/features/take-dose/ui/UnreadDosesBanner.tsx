import { useStore } from 'zustand'
import { doseLog } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { Banner } from '@/shared/ui'

/** A taken dose that cannot be read looks due, which could prompt a second one. */
export function UnreadDosesBanner() {
  const unread = useStore(useRecords().status, ({ damage }) => damage.some(({ label }) => label === doseLog.label))
  return unread && <Banner title={t('doses.unread')} message={t('doses.unreadMessage')} />
}
