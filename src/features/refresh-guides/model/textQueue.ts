import { createStore } from 'zustand'
import { guideIndex, readGuideReply, saveGuideText } from '@/entities/guide'
import type { Device } from '@/shared/device'
import type { Records } from '@/shared/records'

const REQUESTS_AT_ONCE = 6

/** Downloads and saves guides' texts, a few at a time. */
export class TextQueue {
  /** `pending` holds the ids of guides that are waiting or on their way. */
  readonly status = createStore(() => ({ pending: [] as string[], storageFull: false }))
  private waiting: string[] = []
  private readonly active = new Set<string>()

  constructor(
    private readonly records: Records,
    private readonly device: Pick<Device, 'guides' | 'network'>,
  ) {}

  /** Guides that are already pending keep their place. */
  add(ids: readonly string[]) {
    this.waiting = [...new Set([...this.waiting, ...ids])].filter(id => !this.active.has(id))
    this.advance()
  }

  addFirst(id: string) {
    this.waiting.unshift(id)
    this.add([])
  }

  /** Resolves when one guide, or every guide, is no longer pending. */
  finished(id?: string): Promise<void> {
    return new Promise(resolve => {
      const check = () => {
        const { pending } = this.status.getState()
        if (id ? !pending.includes(id) : pending.length === 0) {
          stopWatching()
          resolve()
        }
      }
      const stopWatching = this.status.subscribe(check)
      check()
    })
  }

  private advance() {
    if (!this.device.network.isOnline()) {
      this.waiting = []
    }
    for (const id of this.waiting.splice(0, REQUESTS_AT_ONCE - this.active.size)) {
      this.active.add(id)
      this.download(id).finally(() => {
        this.active.delete(id)
        this.advance()
      })
    }
    this.status.setState({ pending: [...this.active, ...this.waiting] })
  }

  /** A guide that fails stays outdated in the cache, so the next catch-up asks for it again. */
  private async download(id: string) {
    const asked = this.records.get(guideIndex, id)
    const reply = asked && (await this.device.guides?.fetchGuide(id).catch(() => undefined))
    const sections = asked ? readGuideReply(reply, asked) : []
    if (!asked || sections.length === 0) {
      return
    }
    try {
      await saveGuideText(this.records, { id, sections, fetchedAt: asked.fetchedAt })
      this.status.setState({ storageFull: false })
      if (this.records.get(guideIndex, id)?.fetchedAt !== asked.fetchedAt) {
        // A newer refresh asked for this guide while the reply was on its way.
        this.waiting.push(id)
      }
    } catch {
      // The rest would spend the user's data and be thrown away too.
      this.waiting = []
      this.status.setState({ storageFull: true })
    }
  }
}
