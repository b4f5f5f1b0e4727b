import { createContext, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useDevice, type Device } from '@/shared/device'
import { useProvided } from '@/shared/lib'
import type { LogKind, RecordKind, SingleKind, Stored } from './kinds'
import type { LogQuery } from './logQuery'
import type { Records } from './records'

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

export function useAll<T extends Stored>(kind: RecordKind<T>): readonly T[] {
  const records = useRecords()
  return useStore(records.storeOf(kind), () => records.all(kind))
}

export function useRecord<T extends Stored>(kind: RecordKind<T>, id: string | undefined): T | undefined {
  const records = useRecords()
  return useStore(records.storeOf(kind), () => records.get(kind, id))
}

export function useSingle<T extends Stored>(kind: SingleKind<T>): T {
  return useRecord(kind, kind.initial.id) ?? kind.initial
}

/** A log's records, oldest first and kept current. Nothing while they are being read. */
export function useLog<T extends Stored>(log: LogKind<T>, query: LogQuery): readonly T[] | undefined {
  const records = useRecords()
  const writes = useStore(records.storeOf(log), state => state.writes)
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
