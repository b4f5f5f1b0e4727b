import { useLayoutEffect, useState } from 'react'
import { newId } from '@/shared/lib'
import { useRecord, type RecordKind, type Stored } from '@/shared/records'
import { useRouter } from '@/shared/routes'

/** The record that a screen edits. A new one gets its id at once, so that saving twice cannot make two. */
export function useEdited<T extends Stored>(
  kind: RecordKind<T>,
  givenId: string | undefined,
  titles: [whenNew: string, whenSaved: string],
) {
  const router = useRouter()
  const [id] = useState(() => givenId ?? newId())
  const record = useRecord(kind, id)
  const [title] = useState(titles[record ? 1 : 0])

  useLayoutEffect(() => router.setOptions({ title }), [router, title])

  return [id, record] as const
}
