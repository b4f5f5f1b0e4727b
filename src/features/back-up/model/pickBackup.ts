import type { ArchivePort, ListedEntry, PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError, joinParts } from '@/shared/lib'
import { BACKUP_LIMITS, MANIFEST_ENTRY, SWELLING_LIMIT } from './format'

export function refuse(reason: string): never {
  throw new ExplainedError(joinParts([reason, t('backup.nothingChanged')], ' '))
}

export const hasRepeats = (names: readonly string[]) => new Set(names).size < names.length

function faultOf(entries: ListedEntry[] | 'unreadable', packedBytes: number): string | undefined {
  if (entries === 'unreadable') {
    return t('backup.fileCutOff')
  }
  const names = entries.map(({ name }) => name)
  if (names.some(name => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(name))) {
    return t('backup.fileUnsafe')
  }
  if (!entries.every(({ name, encrypted }) => encrypted && /^\d+$/.test(name)) || !names.includes(MANIFEST_ENTRY)) {
    return t('backup.fileForeign')
  }
  if (hasRepeats(names)) {
    return t('backup.fileRepeats')
  }
  const bytes = entries.reduce((sum, entry) => sum + entry.bytes, 0)
  const swollen =
    entries.length > BACKUP_LIMITS.entries ||
    entries.some(entry => entry.bytes > BACKUP_LIMITS.entryBytes) ||
    bytes > Math.min(BACKUP_LIMITS.bytes, Math.max(SWELLING_LIMIT.fromBytes, SWELLING_LIMIT.times * packedBytes))
  return swollen ? t('backup.fileSwollen') : undefined
}

/** Lets the user pick a file, and refuses what it can without the passphrase. The caller closes what it gets. */
export async function pickBackup(archive: ArchivePort): Promise<PickedArchive | undefined> {
  const file = await archive.pick(BACKUP_LIMITS.bytes)
  if (typeof file === 'string') {
    return file === 'cancelled' ? undefined : refuse(t('backup.fileTooLarge', { most: BACKUP_LIMITS.bytes / 2 ** 30 }))
  }
  const fault = faultOf(await file.list(), file.bytes)
  return fault ? file.close().then(() => refuse(fault)) : file
}
