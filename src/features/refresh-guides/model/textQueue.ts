import { createStore } from 'zustand'
import { canDownload, guideIndex, readGuideReply, saveGuideText, type GuideSummary } from '@/entities/guide'
import type { ServiceLine, Setback } from './serviceLine'

const REQUESTS_AT_ONCE = 6
const GONE_STATUSES = [404, 410]

/** Downloads and saves guides' texts, a few at a time. */
export class TextQueue {
  /** `pending` holds the ids of guides that are waiting or on their way, and `setback` the latest among them. */
  readonly status = createStore<{ pending: string[]; setback?: Setback }>(() => ({ pending: [] }))
  private waiting: string[] = []
  private readonly active = new Set<string>()

  constructor(private readonly line: ServiceLine) {}

  /** Guides that are already pending keep their place. */
  add(ids: readonly string[]) {
    this.waiting = [...new Set([...this.waiting, ...ids])].filter(id => !this.active.has(id))
    this.status.setState({ setback: undefined })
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
    const barrier = this.line.barrier()
    if (barrier && this.waiting.length > 0) {
      this.stop(barrier)
    }
    for (const id of this.waiting.splice(0, REQUESTS_AT_ONCE - this.active.size)) {
      this.active.add(id)
      this.download(id)
        // The rest would spend the user's data and be thrown away too.
        .catch((error: unknown) => this.stop({ cause: 'unsaved', error }))
        .finally(() => {
          this.active.delete(id)
          this.advance()
        })
    }
    this.status.setState({ pending: [...this.active, ...this.waiting] })
  }

  private stop(setback: Setback) {
    this.waiting = []
    this.status.setState({ setback })
  }

  /** A guide that fails stays outdated in the cache, so the next catch-up asks for it again. */
  private async download(id: string) {
    const { records, language } = this.line
    const index = guideIndex[language]
    const note = (fields: Partial<GuideSummary>) => records.change(change => change.patch(index, id, fields))
    const asked = records.get(index, id)
    if (!asked || !canDownload(asked)) {
      return
    }
    const { reply, setback } = await this.line.ask(service => service.fetchGuide(id))
    const text = { id, sections: readGuideReply(reply, asked), fetchedAt: asked.fetchedAt }
    const arrived = text.sections.length > 0
    const tooLarge = arrived ? !(await saveGuideText(records, language, text)) : setback?.cause === 'tooLarge'

    if (records.get(index, id)?.fetchedAt !== asked.fetchedAt) {
      // A newer refresh asked for this guide while the reply was on its way.
      this.waiting.push(id)
    } else if (tooLarge) {
      await note({ tooLarge })
    } else if (asked.absence && setback?.cause === 'refused' && GONE_STATUSES.includes(setback.status)) {
      await note({ absence: 'withdrawn' })
    } else if (!arrived) {
      this.status.setState({ setback: setback ?? { cause: 'unsound' } })
    }
  }
}
