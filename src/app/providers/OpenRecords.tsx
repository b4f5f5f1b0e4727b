import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { RecordsContext, type Records } from '@/shared/records'
import { Loading } from '@/shared/ui'

/** Holds the app back, under the launch screen, until its records have been read. */
export function OpenRecords({ records, children }: { records: Records; children: ReactNode }) {
  const { system } = useDevice()
  const opened = useStore(records.status, status => status.opened)

  useEffect(() => {
    if (opened) {
      system.hideLaunchScreen()
    }
  }, [opened, system])

  return opened ? <RecordsContext value={records}>{children}</RecordsContext> : <Loading label={t('shell.opening')} />
}
