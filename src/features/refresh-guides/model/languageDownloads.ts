import { createStore } from 'zustand'
import {
  guideIndex,
  guideServices,
  outdatedGuides,
  putIndex,
  readGuideText,
  readIndexReply,
  savedCopies,
} from '@/entities/guide'
import { DAY, isoOf } from '@/shared/lib'
import type { ServiceLine, Setback } from './serviceLine'
import { TextQueue } from './textQueue'

/** Keeps one language's guides current. Nothing here rejects: a failure leaves the cache as it was. */
export class LanguageDownloads {
  readonly indexStatus = createStore<{ fetching: boolean; setback?: Setback }>(() => ({ fetching: false }))
  readonly texts: TextQueue
  private indexRequest: Promise<void> | undefined
  private wantsEverything = false
  private lastAskedAt = 0

  constructor(readonly line: ServiceLine) {
    this.texts = new TextQueue(line)
  }

  /** Runs the daily refresh if it is due, and resumes any download that was cut short. */
  async catchUp() {
    if (this.isIndexDue()) {
      await this.refreshIndex()
    }
    await this.downloadOutdated()
  }

  async refreshAll() {
    this.wantsEverything = true
    await this.refreshIndex()
    await this.downloadOutdated()
  }

  /** When the list arrived, if every guide in it has too. */
  completeSince(): string | undefined {
    const { records, language } = this.line
    const isComplete = !this.indexStatus.getState().setback && outdatedGuides(records, language).length === 0
    return isComplete ? records.get(guideServices, language)?.listedAt : undefined
  }

  /** Fetches one guide ahead of those that wait. True when it can then be read. */
  async fetchFirst(id: string): Promise<boolean> {
    const { records, language } = this.line
    this.texts.addFirst(id)
    await this.texts.finished(id)
    return (await readGuideText(records, { id, language })) !== undefined
  }

  /** Daily, and after a failure. A list that was too large is not fetched again at every return. */
  private isIndexDue(): boolean {
    const { records, device, language } = this.line
    const { setback } = this.indexStatus.getState()
    const { listedAt = isoOf(0) } = records.get(guideServices, language) ?? {}
    const wasTooLarge = setback?.cause === 'tooLarge'
    // A time far ahead means that the clock was wrong, and must not put refreshes off until then.
    const age = Math.abs(device.clock.now() - (wasTooLarge ? this.lastAskedAt : Date.parse(listedAt)))
    return age > DAY || records.all(guideIndex[language]).length === 0 || (setback !== undefined && !wasTooLarge)
  }

  private downloadOutdated() {
    this.texts.add(outdatedGuides(this.line.records, this.line.language).map(({ id }) => id))
    return this.texts.finished()
  }

  private refreshIndex() {
    this.indexRequest ??= this.fetchIndex().then(setback => {
      this.indexRequest = undefined
      this.wantsEverything = false
      this.indexStatus.setState({ fetching: false, setback })
    })
    return this.indexRequest
  }

  private async fetchIndex(): Promise<Setback | undefined> {
    const { records, device, language } = this.line
    const { reply, setback } = await this.line.ask(service => {
      this.lastAskedAt = device.clock.now()
      this.indexStatus.setState({ fetching: true })
      return service.fetchIndex()
    })
    const listings = readIndexReply(reply)
    if (listings === 'tooLarge' || listings.length === 0) {
      return setback ?? { cause: listings === 'tooLarge' ? listings : 'unsound' }
    }
    const now = device.clock.now()
    try {
      await records.change(change => {
        putIndex(change, listings, {
          language,
          now,
          everything: this.wantsEverything,
          saved: savedCopies(records, language),
        })
        change.put(guideServices, { ...change.get(guideServices, language), id: language, listedAt: isoOf(now) })
      })
      return undefined
    } catch (error) {
      return { cause: 'unsaved', error }
    }
  }
}
