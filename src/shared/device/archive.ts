/** A file at the top of the archive: text, or a stored photo's bytes. */
type ArchiveEntry = { name: string; text: string } | { name: string; photoPath: string }

export interface ArchiveRequest {
  fileName: string
  passphrase: string
  entries: ArchiveEntry[]
  /** From 0 to 1. */
  onProgress(share: number): void
}

export interface ListedEntry {
  name: string
  /** Unpacked. */
  bytes: number
  encrypted: boolean
}

export interface PickedArchive {
  bytes: number
  /** Reads the zip's directory and unpacks nothing. Entries come in any order. */
  list(): Promise<ListedEntry[] | 'unreadable'>
  unlock(passphrase: string): Promise<'unlocked' | 'wrong-passphrase' | 'damaged' | 'unsafe-path'>
  readText(name: string): Promise<string>
  /** Copies an entry to a photo path, in place of any photo there. */
  keepPhoto(name: string, photoPath: string): Promise<void>
  /** Removes the picked copy and all that was unpacked. */
  close(): Promise<void>
}

/** AES-256 zip files, saved and picked through the system's dialogs. */
export interface ArchivePort {
  /** Leaves no copy behind, whatever the outcome. */
  save(request: ArchiveRequest): Promise<'saved' | 'cancelled'>
  /** A file over `maxBytes` is refused, and no copy of it is kept. */
  pick(maxBytes: number): Promise<PickedArchive | 'cancelled' | 'too-large'>
}
