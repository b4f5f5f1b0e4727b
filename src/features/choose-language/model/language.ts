import { settings } from '@/entities/settings'
import { watchForeground } from '@/shared/device'
import { currentLanguage, currentRegion, LANGUAGES, setLanguage, setRegion, type Language } from '@/shared/i18n'
import type { Records, Services } from '@/shared/records'

export function chooseLanguage(records: Records, language: Language | undefined) {
  return records.change(change => change.patchSingle(settings, { language }))
}

/** Keeps the app's words in the chosen language, or else the phone's, and its formats as the phone is set. */
export function followLanguage({ records, device: { locale } }: Services) {
  const wanted = () =>
    records.single(settings).language ??
    locale.languages().flatMap(code => LANGUAGES.filter(language => language === code))[0] ??
    'en'

  function follow(region = currentRegion()) {
    if (wanted() !== currentLanguage() || JSON.stringify(region) !== JSON.stringify(currentRegion())) {
      setRegion(region)
      setLanguage(wanted())
    }
  }

  follow(locale.region())
  records.storeOf(settings).subscribe(() => follow())
  watchForeground(() => follow(locale.region()))
}
