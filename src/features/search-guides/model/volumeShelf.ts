import type { StoragePort } from '@/shared/device'
import { groupBy, numbersFrom } from '@/shared/lib'

const PREFIX = 'guidePassages/'
/** At three bytes a character this is under 1 MB, half of what Android can read back. */
const PIECE_CHARACTERS = 300_000

const keysOf = (name: string, pieces: number) => numbersFrom(1, pieces).map(n => `${PREFIX}${name}/${n}-${pieces}`)

/**
 * The stored volumes of the search index. They can always be built again, so they stay out of the records' queue,
 * where a save would wait for them. Each key says how many pieces there are, so keys alone show what is whole.
 */
export class VolumeShelf {
  private constructor(
    private readonly storage: StoragePort,
    private readonly keys: Map<string, string[]>,
  ) {}

  static async open(storage: StoragePort): Promise<VolumeShelf> {
    const keys = (await storage.listKeys()).filter(key => key.startsWith(PREFIX))
    return new VolumeShelf(
      storage,
      groupBy(keys, key => key.split('/')[1] ?? ''),
    )
  }

  names(): string[] {
    return [...this.keys.keys()]
  }

  has(name: string): boolean {
    const keys = this.keys.get(name) ?? []
    return keys.some(key => key.endsWith(`-${keys.length}`))
  }

  async read(name: string): Promise<string> {
    const keys = keysOf(name, this.keys.get(name)?.length ?? 0)
    return (await Promise.all(keys.map(key => this.storage.read(key)))).join('')
  }

  async write(name: string, text: string) {
    await this.remove(name)
    const keys = keysOf(name, Math.ceil(text.length / PIECE_CHARACTERS))
    this.keys.set(name, keys)
    try {
      for (const [index, key] of keys.entries()) {
        await this.storage.write(key, text.slice(index * PIECE_CHARACTERS, (index + 1) * PIECE_CHARACTERS))
      }
    } catch (error) {
      // The pieces that did fit would keep storage full.
      await this.remove(name)
      throw error
    }
  }

  async remove(name: string) {
    const keys = this.keys.get(name) ?? []
    this.keys.delete(name)
    for (const key of keys) {
      await this.storage.remove(key)
    }
  }
}
