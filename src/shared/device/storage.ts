/** Text values by key. Nothing is atomic across keys, and any call may reject. */
export interface StoragePort {
  listKeys(): Promise<readonly string[]>
  read(key: string): Promise<string | null>
  write(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
