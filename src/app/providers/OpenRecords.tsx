import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { RecordsContext, type Records } from '@/shared/records'
import { EmptyState, Loading, Page, Progress } from '@/shared/ui'

const SLOW_START_MS = 1000

/** Holds the app back until its records have been read: under the launch screen, or with progress if that takes long. */
export function OpenRecords({ records, children }: { records: Records; children: ReactNode }) {
  const { system } = useDevice()
  const opened = useStore(records.status, status => status.opened)
  const migrated = useStore(records.status, status => (status.opened ? undefined : status.migrated))
  const [slow, setSlow] = useState(false)

  useEffect(() => {
    if (opened || slow) {
      system.hideLaunchScreen()
      return undefined
    }
    const timer = setTimeout(() => setSlow(true), SLOW_START_MS)
    return () => clearTimeout(timer)
  }, [opened, slow, system])

  if (opened) {
    return <RecordsContext value={records}>{children}</RecordsContext>
  }
  return slow && migrated !== undefined ? (
    <Page>
      <EmptyState icon='refresh-cw' title={t('storage.migratingTitle')} message={t('storage.migratingMessage')} />
      <Progress label={t('storage.migrating')} share={migrated} />
    </Page>
  ) : (
    <Loading label={t('shell.opening')} />
  )
}
