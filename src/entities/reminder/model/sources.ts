import type { RecordKind, Records } from '@/shared/records'

export function watchKinds(records: Records, kinds: readonly RecordKind[], onWrite: () => void) {
  const stops = kinds.map(kind =>
    records.storeOf(kind).subscribe((now, before) => now.writes > before.writes && onWrite()),
  )
  return () => stops.forEach(stop => stop())
}

/** Records that cannot be read just now have not been deleted, so their reminders must be left as they are. */
export function isUnreadable(records: Records, kinds: readonly RecordKind[]): boolean {
  const { opened, damage } = records.status.getState()
  const hides = (key: string) => kinds.some(kind => key.startsWith(kind.key))
  return !opened || damage.some(({ key, cause }) => key === '*' || (cause === 'unreadable' && hides(key)))
}
