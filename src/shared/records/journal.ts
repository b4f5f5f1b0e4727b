import type { StoragePort } from '@/shared/device'
import { newId } from '@/shared/lib'
import { PAGE_CHARACTERS } from './pages'

/** New values by key. `null` removes the key. */
export type Writes = Map<string, string | null>

/** From 0 to 1. */
export type OnProgress = (share: number) => void

const INTENT_KEY = 'intent'
const PIECE_PREFIX = 'intent/'
const ASIDE_PREFIX = 'damaged/'

interface Intent {
  /** Keys that hold the start of the text, when it is too long for one value. */
  pieces: string[]
  tail: string
}

/**
 * Makes a change to several keys all or nothing. The change is first written whole under `intent`, and counts as
 * saved from then on. One that is cut short is finished before the next change, or at the next start.
 */
export class Journal {
  private unfinished: Writes | undefined
  private pieces: string[] = []
  /** The intent's own text was damaged, so a change may be incomplete. */
  lostChange = false

  constructor(private readonly storage: StoragePort) {}

  /** Gives the keys as they stand once any unfinished change is counted. */
  async open(): Promise<string[]> {
    const stored = await this.storage.listKeys()
    this.pieces = stored.filter(key => key.startsWith(PIECE_PREFIX))
    this.unfinished = stored.includes(INTENT_KEY) ? await this.readIntent() : undefined
    const keys = this.withUnfinished(stored)
    await this.finish().catch(() => undefined)
    return keys
  }

  async listKeys(): Promise<string[]> {
    return this.withUnfinished(await this.storage.listKeys())
  }

  read(key: string): Promise<string | null> {
    const unwritten = this.unfinished?.get(key)
    return unwritten === undefined ? this.storage.read(key) : Promise.resolve(unwritten)
  }

  /** Like `commit`, but a change that only removes keys goes ahead even when storage takes no new value. */
  async force(writes: Writes): Promise<void> {
    try {
      await this.commit(writes)
    } catch (error) {
      if ([...writes.values()].some(value => value !== null)) {
        throw error
      }
      await this.removeRegardless(writes)
    }
  }

  /** An unfinished change holds records too, and may be what there is no room for. Only its removals are kept. */
  private async removeRegardless(removals: Writes) {
    const unfinished = [...(this.unfinished ?? [])].filter(([, value]) => value === null)
    await this.apply(new Map([...removals, ...unfinished, [INTENT_KEY, null]]))
    this.unfinished = undefined
    await this.finish()
  }

  async commit(writes: Writes, onProgress?: OnProgress): Promise<void> {
    await this.finish()
    if (writes.size <= 1) {
      return this.apply(writes)
    }
    try {
      await this.writeIntent(writes)
    } catch (error) {
      // The pieces that did fit would keep storage full.
      await this.finish().catch(() => undefined)
      throw error
    }
    this.unfinished = writes
    await this.finish(onProgress).catch(() => undefined)
  }

  /** Rejects while a saved change is still not in its own keys. */
  async finish(onProgress?: OnProgress): Promise<void> {
    if (this.unfinished) {
      await this.apply(this.unfinished, onProgress)
      await this.storage.remove(INTENT_KEY)
      this.unfinished = undefined
    }
    for (const key of this.pieces) {
      await this.storage.remove(key)
    }
    this.pieces = []
  }

  private withUnfinished(stored: readonly string[]): string[] {
    const keys = new Set(stored)
    this.unfinished?.forEach((value, key) => (value === null ? keys.delete(key) : keys.add(key)))
    return [...keys]
  }

  private async apply(writes: Writes, onProgress?: OnProgress) {
    let done = 0
    for (const [key, value] of writes) {
      await (value === null ? this.storage.remove(key) : this.storage.write(key, value))
      onProgress?.(++done / writes.size)
    }
  }

  private async writeIntent(writes: Writes) {
    const text = JSON.stringify([...writes])
    let start = 0
    while (text.length - start > PAGE_CHARACTERS) {
      // Half an emoji does not survive being stored as UTF-8.
      const splitsPair = /[\udc00-\udfff]/.test(text.charAt(start + PAGE_CHARACTERS))
      const end = start + PAGE_CHARACTERS - Number(splitsPair)
      const key = `${PIECE_PREFIX}${this.pieces.length + 1}`
      this.pieces.push(key)
      await this.storage.write(key, text.slice(start, end))
      start = end
    }
    const intent: Intent = { pieces: this.pieces, tail: text.slice(start) }
    await this.storage.write(INTENT_KEY, JSON.stringify(intent))
  }

  private async readIntent(): Promise<Writes> {
    const texts = new Map<string, string>()
    for (const key of [INTENT_KEY, ...this.pieces]) {
      texts.set(key, (await this.storage.read(key)) ?? '')
    }
    try {
      const { pieces, tail } = JSON.parse(texts.get(INTENT_KEY) ?? '') as Intent
      return new Map(JSON.parse(pieces.map(key => texts.get(key)).join('') + tail) as [string, string | null][])
    } catch {
      this.lostChange = true
      return new Map([...texts].map(([key, text]) => [asideKeyOf(key), text]))
    }
  }
}

/** Where text that cannot be parsed is kept, once its own key is needed again. */
export function asideKeyOf(key: string): string {
  return `${ASIDE_PREFIX}${newId()}/${key}`
}

export const isAsideKey = (key: string) => key.startsWith(ASIDE_PREFIX)

export const originalKeyOf = (asideKey: string) => asideKey.split('/').slice(2).join('/')
