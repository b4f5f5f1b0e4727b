import { createStore } from 'zustand'
import { guideIndex, outdatedGuides, putIndex, readGuideText, readIndexReply } from '@/entities/guide'
import { settings } from '@/entities/settings'
import type { Device } from '@/shared/device'
import { DAY, isoOf } from '@/shared/lib'
import type { Records } from '@/shared/records'
import { TextQueue } from './textQueue'

type IndexStatus = 'untried' | 'fetching' | 'current' | 'unreachable' | 'storageFull'

/** Keeps the guide cache current. Nothing here rejects: a failure leaves the cache as it was. */
export class GuideDownloads {
  readonly indexStatus = createStore<IndexStatus>(() => 'untried')
  readonly texts: TextQueue
  private indexRequest: Promise<void> | undefined
  private wantsEverything = false

  constructor(
    private readonly records: Records,
    private readonly device: Pick<Device, 'guides' | 'network' | 'clock'>,
  ) {
    this.texts = new TextQueue(records, device)
  }

  /** Runs the daily refresh if it is due, and resumes any download that was cut short. */
  async catchUp() {
    const { guidesLastRefreshed = isoOf(0) } = this.records.single(settings)
    // A time far ahead means that the clock was wrong, and must not put refreshes off until then.
    const age = Math.abs(this.device.clock.now() - Date.parse(guidesLastRefreshed))
    if (age > DAY || this.records.all(guideIndex).length === 0) {
      await this.refreshIndex()
    }
    await this.downloadOutdated()
  }

  /** Fetches every guide again. True when all of them arrived. */
  async refreshAll(): Promise<boolean> {
    this.wantsEverything = true
    await this.refreshIndex()
    await this.downloadOutdated()
    return this.indexStatus.getState() === 'current' && outdatedGuides(this.records).length === 0
  }

  /** Fetches one guide ahead of those that wait. True when it can then be read. */
  async fetchFirst(id: string): Promise<boolean> {
    this.texts.addFirst(id)
    await this.texts.finished(id)
    return (await readGuideText(this.records, id)) !== undefined
  }

  private downloadOutdated() {
    this.texts.add(outdatedGuides(this.records).map(({ id }) => id))
    return this.texts.finished()
  }

  private refreshIndex() {
    this.indexRequest ??= this.fetchIndex().then(status => {
      this.indexRequest = undefined
      this.wantsEverything = false
      this.indexStatus.setState(status)
    })
    return this.indexRequest
  }

  private async fetchIndex(): Promise<IndexStatus> {
    const { guides, network, clock } = this.device
    if (!guides || !network.isOnline()) {
      return 'unreachable'
    }
    this.indexStatus.setState('fetching')
    const listings = readIndexReply(await guides.fetchIndex().catch(() => undefined))
    if (listings.length === 0) {
      return 'unreachable'
    }
    try {
      await this.records.change(change => {
        putIndex(change, listings, { now: clock.now(), everything: this.wantsEverything })
        change.patchSingle(settings, { guidesLastRefreshed: isoOf(clock.now()) })
      })
      return 'current'
    } catch {
      return 'storageFull'
    }
  }
}
