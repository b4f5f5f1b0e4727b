import type { LabelKey } from '@/shared/i18n'
import { photosIn } from '@/shared/photos'
import type { RecordKind, Records, Services, Stored } from '@/shared/records'

export interface RecordsOfKind {
  kind: RecordKind
  records: Stored[]
}

/** What a backup of this phone would hold, and what it would lack. */
export interface Contents {
  sets: RecordsOfKind[]
  photoPaths: string[]
  /** What the user calls the records that cannot be read. */
  unsound: LabelKey[]
  missingPhotos: number
}

/** Leaves out log records whose parent is not there. */
export function withoutOrphans(sets: readonly RecordsOfKind[]): RecordsOfKind[] {
  return sets.map(({ kind, records }) => {
    const parents = sets.find(other => other.kind.key === kind.parentKey)
    const parentIds = new Set(parents?.records.map(({ id }) => id))
    return { kind, records: parents ? records.filter(record => parentIds.has(kind.parentOf?.(record) ?? '')) : records }
  })
}

function readSound(records: Records): Promise<RecordsOfKind[]> {
  const kinds = records.kinds.filter(({ scope }) => scope === 'personal')
  return Promise.all(kinds.map(async kind => ({ kind, records: await records.read(kind) })))
}

/** Every sound personal record, by kind. */
export async function readPersonal(records: Records): Promise<RecordsOfKind[]> {
  return withoutOrphans(await readSound(records))
}

export async function readContents({ records, device }: Services): Promise<Contents> {
  const sound = await readSound(records)
  const sets = withoutOrphans(sound)
  const orphaned = sets.filter((set, index) => set.records.length !== sound[index]?.records.length)
  const inUse = new Set(
    photosIn(
      records,
      sets.map(({ kind }) => kind),
    ),
  )
  const photoPaths = (await device.photos.list()).filter(path => inUse.has(path))
  return {
    sets,
    photoPaths,
    unsound: [...new Set([...records.unsoundLabels(), ...orphaned.map(({ kind }) => kind.label)])],
    missingPhotos: inUse.size - photoPaths.length,
  }
}

export function isIncomplete({ unsound, missingPhotos }: Contents): boolean {
  return unsound.length > 0 || missingPhotos > 0
}
