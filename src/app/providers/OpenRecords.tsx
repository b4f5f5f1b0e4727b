import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { RecordsContext, type Records } from '@/shared/records'
import { TaskPage } from '@/shared/tasks'
import { Loading } from '@/shared/ui'

const SLOW_START_MS = 1000

interface OpenRecordsProps {
  records: Records
  opening: Promise<unknown>
  children: ReactNode
}

/** Holds the app back until its records are ready: under the launch screen, or with progress if that takes long. */
export function OpenRecords({ records, opening, children }: OpenRecordsProps) {
  const { system } = useDevice()
  const [stage, setStage] = useState<'launching' | 'slow' | 'open'>('launching')
  const migrated = useStore(records.status, status =>
    stage === 'slow' ? status.migrated && Number(status.migrated.toFixed(2)) : undefined,
  )

  useEffect(() => {
    const timer = setTimeout(() => setStage('slow'), SLOW_START_MS)
    opening.then(() => {
      clearTimeout(timer)
      setStage('open')
    })
    return () => clearTimeout(timer)
  }, [opening])

  useEffect(() => {
    if (stage !== 'launching') {
      system.hideLaunchScreen()
    }
  }, [stage, system])

  if (stage === 'open') {
    return <RecordsContext value={records}>{children}</RecordsContext>
  }
  return migrated === undefined ? (
    <Loading label={t('shell.opening')} />
  ) : (
    <TaskPage
      icon='refresh-cw'
      title={t('storage.migratingTitle')}
      message={t('storage.migratingMessage')}
      share={migrated}
    />
  )
}
