import type { RecordKind, Stored } from './kinds'

type IsGone = (kindKey: string, id: string) => boolean

/** The record without ids of records that are gone. The same object when there are none. */
export function withoutDeadLinks<T extends Stored>(kind: RecordKind<T>, record: T, isGone: IsGone): T {
  let mended = record
  for (const [field, kindKey] of Object.entries(kind.links ?? {})) {
    const linked = record[field as keyof T] as string | string[] | undefined
    const ids = [linked ?? []].flat()
    const alive = ids.filter(id => !isGone(kindKey, id))
    if (alive.length < ids.length) {
      mended = { ...mended, [field]: Array.isArray(linked) ? alive : undefined }
    }
  }
  return mended
}
