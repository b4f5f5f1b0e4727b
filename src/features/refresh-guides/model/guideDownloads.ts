import { guideIndex, guideLanguages } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { currentLanguage, type Language } from '@/shared/i18n'
import type { Records } from '@/shared/records'
import { LanguageDownloads } from './languageDownloads'
import { ServiceLine, type GuideDevice } from './serviceLine'

/** Keeps the guides of the languages in use current. Spanish ones are fetched only while the app is in Spanish. */
export class GuideDownloads {
  readonly languages: Record<Language, LanguageDownloads>

  constructor(
    private readonly records: Records,
    private readonly device: GuideDevice,
  ) {
    const downloadsOf = (language: Language) => new LanguageDownloads(new ServiceLine(records, device, language))
    this.languages = { en: downloadsOf('en'), es: downloadsOf('es') }
  }

  inUse(): LanguageDownloads[] {
    return guideLanguages(currentLanguage())
      .filter(language => (language === 'es' ? this.device.guidesEs : this.device.guides))
      .map(language => this.languages[language])
  }

  async catchUp() {
    await Promise.all(this.inUse().map(each => each.catchUp()))
    await this.noteIfComplete()
  }

  /** Fetches every guide again. True when all that are still published arrived. */
  async refreshAll(): Promise<boolean> {
    await Promise.all(this.inUse().map(each => each.refreshAll()))
    const guides = this.inUse().flatMap(({ line }) => this.records.all(guideIndex[line.language]))
    const isComplete = await this.noteIfComplete()
    return isComplete && !guides.some(({ tooLarge }) => tooLarge)
  }

  /** "Last updated" moves only when a refresh has finished, so that a failed one never reads as a success. */
  private async noteIfComplete(): Promise<boolean> {
    const times = this.inUse().map(each => each.completeSince())
    const guidesLastRefreshed = times.includes(undefined) ? undefined : times.sort()[0]
    if (guidesLastRefreshed && guidesLastRefreshed !== this.records.single(settings).guidesLastRefreshed) {
      // The next catch-up notes it again.
      await this.records.change(change => change.patchSingle(settings, { guidesLastRefreshed })).catch(() => undefined)
    }
    return guidesLastRefreshed !== undefined
  }
}
