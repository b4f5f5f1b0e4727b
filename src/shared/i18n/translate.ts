import { createInstance } from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'
import type { TextKey, ValueNames } from './catalogue'
import { en } from './en'
import { es } from './es'
import { isolate } from './isolate'

export const LANGUAGES = ['en', 'es'] as const

export type Language = (typeof LANGUAGES)[number]

function resourcesOf(areas: Record<string, Record<string, string>>) {
  const texts = Object.entries(areas).flatMap(([area, ofArea]) =>
    Object.entries(ofArea).map(([key, text]) => [`${area}.${key}`, text]),
  )
  return { translation: Object.fromEntries(texts) }
}

const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: resourcesOf(en), es: resourcesOf(es) },
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escape: isolate },
})

let borrowed: Language | undefined

export function currentLanguage(): Language {
  return borrowed ?? (i18n.language as Language)
}

export function setLanguage(language: Language) {
  i18n.changeLanguage(language)
}

/** Draws the component again whenever the language is set. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language
}

/** Builds texts, dates included, in a language other than the app's. `build` must not wait for anything. */
export function inLanguage<T>(language: Language, build: () => T): T {
  const before = borrowed
  borrowed = language
  try {
    return build()
  } finally {
    borrowed = before
  }
}

/** One o'clock is singular, and "a.m." takes no second full stop. Both depend on a value, so no text can know. */
const mendSpanish = (text: string) => text.replace(/\b(la)s(?= 0?1:\d)/gi, '$1').replaceAll('.m..', '.m.')

type Values<Key> = [ValueNames<Key>] extends [never] ? [] : [values: Record<ValueNames<Key>, string | number>]

function lookUp(key: string, lng: Language, values?: { count?: number }): string {
  const text = i18n.t(key, { lng, count: values?.count, replace: values })
  return lng === 'es' ? mendSpanish(text) : text
}

/** Most texts are labels, asked for at every drawing. */
const labels: Record<Language, Record<string, string>> = { en: {}, es: {} }

/** A text from the catalogue. Call it when the text is needed, never as a module loads. */
export function t<Key extends TextKey>(key: Key, ...[values]: Values<Key>): string {
  const language = currentLanguage()
  return values ? lookUp(key, language, values) : (labels[language][key] ??= lookUp(key, language))
}
