import { createStore } from 'zustand'
import {
  buildVolume,
  guideLanguages,
  guideTexts,
  PassageIndex,
  volumeFromText,
  volumeToText,
  type Volume,
} from '@/entities/guide'
import type { StoragePort } from '@/shared/device'
import { currentLanguage, LANGUAGES, type Language } from '@/shared/i18n'
import type { Records } from '@/shared/records'
import { inSteps } from './inSteps'
import { planVolumes, readCopies, type VolumePlan } from './volumePlans'
import { VolumeShelf } from './volumeShelf'

/** After launch, and after a guide arrives, so that several are indexed together. */
const DELAY_MS = 2000

interface Progress {
  /** Those of the languages in use, the preferred one first. None until a search has opened them. */
  indexes: PassageIndex[]
  /** Of the saved guides, from 0 to 1. */
  share: number
  /** Storage would not give up some guides. */
  unreadable: boolean
}

/** Keeps the stored search index in step with the saved guides, and reads it only once someone searches. */
export class PassageLibrary {
  readonly progress = createStore<Progress>(() => ({ indexes: [], share: 0, unreadable: false }))
  private readonly indexes: Partial<Record<Language, PassageIndex>> = {}
  private isOpen = false
  private isBehind = false
  private work: Promise<void> | undefined

  constructor(
    private readonly records: Records,
    private readonly storage: StoragePort,
  ) {}

  /** Indexes the guides that are saved, and those that arrive, until the function that it gives is called. */
  watch(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined
    const schedule = () => {
      timer ??= setTimeout(() => {
        timer = undefined
        this.catchUp()
      }, DELAY_MS)
    }
    const stops = LANGUAGES.map(language =>
      this.records.storeOf(guideTexts[language]).subscribe((now, before) => now.writes !== before.writes && schedule()),
    )
    schedule()
    return () => {
      clearTimeout(timer)
      stops.forEach(stop => stop())
    }
  }

  /** Brings the index into memory, and keeps it there. */
  open(): Promise<void> {
    this.isOpen = true
    return this.catchUp()
  }

  /** Never rejects. */
  catchUp(): Promise<void> {
    this.isBehind = true
    this.work ??= this.workUntilCurrent()
    return this.work
  }

  private async workUntilCurrent() {
    while (this.isBehind) {
      this.isBehind = false
      await this.visitVolumes().catch(() => this.progress.setState({ share: 1, unreadable: true }))
    }
    this.work = undefined
  }

  private async visitVolumes() {
    const shelf = await VolumeShelf.open(this.storage)
    const languages = guideLanguages(currentLanguage())
    const plans = LANGUAGES.flatMap(language => planVolumes(this.records, language))
    const wanted = plans.filter(({ language }) => languages.includes(language))
    const isStale = (name: string) => !plans.some(plan => plan.name === name)
    const { isOpen } = this
    const due = wanted.filter(({ name, language }) => !(isOpen ? this.indexOf(language).volumes : shelf).has(name))
    let unreadable = false

    for (const name of shelf.names().filter(isStale)) {
      await shelf.remove(name)
    }
    for (const [done, plan] of due.entries()) {
      if (this.isOpen !== isOpen) {
        // A search has begun, and the next round reads what is already stored first.
        return
      }
      if (isOpen) {
        this.progress.setState({ share: 1 - (due.length - done) / wanted.length })
      }
      await this.bringIn(plan, shelf).catch(() => (unreadable = true))
    }
    for (const { volumes } of Object.values(this.indexes)) {
      volumes.forEach((_, name) => isStale(name) && volumes.delete(name))
    }
    if (isOpen) {
      // Only now, so that results do not move under a finger as volumes arrive.
      this.progress.setState({ share: 1, unreadable, indexes: languages.map(language => this.indexOf(language)) })
    }
  }

  private async bringIn(plan: VolumePlan, shelf: VolumeShelf) {
    const { name, language } = plan
    const stored = shelf.has(name)
      ? await shelf
          .read(name)
          .then(volumeFromText)
          .catch(() => undefined)
      : undefined
    const volume = stored ?? (await this.build(plan, shelf))
    if (this.isOpen) {
      await inSteps(this.indexOf(language).add(name, volume))
    }
  }

  private async build(plan: VolumePlan, shelf: VolumeShelf): Promise<Volume> {
    const texts = await readCopies(this.storage, plan)
    const volume = await inSteps(buildVolume(texts, this.indexOf(plan.language).stems))
    // A damaged copy is mended under the same name, so a volume that lacks one must not pass for current.
    if (texts.length === plan.copyNames.length) {
      // On full storage the search still works, from memory.
      await shelf.write(plan.name, await inSteps(volumeToText(volume))).catch(() => undefined)
    }
    return volume
  }

  private indexOf(language: Language): PassageIndex {
    return (this.indexes[language] ??= new PassageIndex(language))
  }
}
