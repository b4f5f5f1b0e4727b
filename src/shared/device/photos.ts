export type PhotoSource = 'camera' | 'library'

export type PickOutcome = { uris: string[] } | 'cancelled' | 'denied' | 'unavailable'

export interface PhotoSize {
  width: number
  height: number
}

export interface PhotoEncoding {
  /** One side only; the other follows. Without it the photo keeps its size. */
  resize?: { width: number } | { height: number }
  quality: number
}

/** A `path` is relative to the app's private folder, as in `photos/<id>.jpg`. */
export interface PhotoPort {
  /** Gives at most `limit` temporary files. */
  pick(source: PhotoSource, limit: number): Promise<PickOutcome>
  /** The size of a picked photo once upright. */
  measure(pickedUri: string): Promise<PhotoSize>
  /** Re-encodes a picked photo as a JPEG without metadata and keeps it. */
  keep(pickedUri: string, path: string, encoding: PhotoEncoding): Promise<void>
  /** An address that `Image` can show now. It is never stored. */
  locate(path: string): Promise<string | undefined>
  list(): Promise<string[]>
  /** A photo that is already gone is not a fault. */
  remove(path: string): Promise<void>
  /** Removes what picking and resizing left behind. */
  clearTemporary(): Promise<void>
}
