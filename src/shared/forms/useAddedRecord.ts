import { useEffect, useEffectEvent, useState } from 'react'
import { newId } from '@/shared/lib'
import { useRecord, type RecordKind } from '@/shared/records'

/** For a picker that can add a record: gives the id that the record will have, and reports it once it is saved. */
export function useAddedRecord(kind: RecordKind, onAdded: (id: string) => unknown): string {
  const [nextId, setNextId] = useState(newId)
  const added = useRecord(kind, nextId) !== undefined
  const takeAdded = useEffectEvent(() => {
    onAdded(nextId)
    setNextId(newId())
  })

  useEffect(() => {
    if (added) {
      takeAdded()
    }
  }, [added])

  return nextId
}
