import { createContext, use, useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useDevice, type Device } from '@/shared/device'
import { useProvided } from '@/shared/lib'
import type { LogKind, RecordKind, SingleKind, Stored } from './kinds'
import type { LogQuery } from './logQuery'
import type { Records } from './records'
import { RedrawsContext } from './redraws'

export const RecordsContext = createContext<Records | undefined>(undefined)

export function useRecords(): Records {
  return useProvided(RecordsContext)
}

/** What an action needs to do its work. */
export interface Services {
  records: Records
  device: Device
}

export function useServices(): Services {
  const records = useRecords()
  const device = useDevice()
  return useMemo(() => ({ records, device }), [records, device])
}

/** A value that follows one kind's records. `read` must give the very same one until they change. */
export function useFromKind<T>(kind: RecordKind, read: (records: Records) => T): T {
  const records = useRecords()
  const redraws = use(RedrawsContext)
  const follow = useCallback(
    (redraw: () => void) => redraws.follow(records.storeOf(kind), redraw),
    [redraws, records, kind],
  )
  return useSyncExternalStore(follow, () => read(records))
}

export function useAll<T extends Stored>(kind: RecordKind<T>): readonly T[] {
  return useFromKind(kind, records => records.all(kind))
}

export function useRecord<T extends Stored>(kind: RecordKind<T>, id: string | undefined): T | undefined {
  return useFromKind(kind, records => records.get(kind, id))
}

export function useSingle<T extends Stored>(kind: SingleKind<T>): T {
  return useRecord(kind, kind.initial.id) ?? kind.initial
}

/** A log's records, oldest first and kept current. Nothing while they are being read. */
export function useLog<T extends Stored>(log: LogKind<T>, query: LogQuery): readonly T[] | undefined {
  const records = useRecords()
  const writes = useFromKind(log, () => records.storeOf(log).getState().writes)
  const queryText = JSON.stringify(query)
  const request = useMemo(() => {
    const asked = JSON.parse(queryText) as LogQuery
    return { asked, writes, inMemory: records.peekLog(log, asked) }
  }, [records, log, queryText, writes])
  const [loaded, setLoaded] = useState<{ request: typeof request; found: T[] }>()

  useEffect(() => {
    if (!request.inMemory) {
      records.readLog(log, request.asked).then(found => setLoaded({ request, found }))
    }
  }, [records, log, request])

  return request.inMemory ?? (loaded?.request === request ? loaded.found : undefined)
}
