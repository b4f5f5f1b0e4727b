import { en } from '../../src/shared/i18n/en'
import { es } from '../../src/shared/i18n/es'

export const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

const weekdayIn = (language, weekday) =>
  new Date(Date.UTC(2024, 0, weekday)).toLocaleDateString(language, { weekday: 'long', timeZone: 'UTC' })

const PAIRS = [
  ...Object.entries(en).flatMap(([area, texts]) => Object.entries(texts).map(([key, text]) => [text, es[area][key]])),
  ...[1, 2, 3, 4, 5, 6, 7].map(weekday => [weekdayIn('en', weekday), weekdayIn('es', weekday)]),
]

const VALUE = /\{\{(\w+)\}\}/

const filled = (template, valueOf) =>
  template
    .split(VALUE)
    .map((part, index) => (index % 2 ? valueOf(part) : escaped(part)))
    .join('')

const TEMPLATES = PAIRS.map(([english, spanish]) => ({
  pattern: new RegExp(`^${filled(english, () => '(.+?)')}$`),
  names: english.split(VALUE).filter((_, index) => index % 2),
  spanish,
}))

/** A pattern for each way that the catalogue can say an English text in Spanish. The user's own words match as they are. */
export function spanishPattern(text) {
  const ways = TEMPLATES.flatMap(({ pattern, names, spanish }) => {
    const [found, ...values] = pattern.exec(text) ?? []
    const valueOf = name => {
      const value = values[names.indexOf(name)]
      // A date or a time is written another way in each language.
      return !value || value === text || /\d\D|\D\d/.test(value) ? '.+' : spanishPattern(value)
    }
    return found ? filled(spanish, valueOf) : []
  })
  return `(?:${[...new Set([...ways, escaped(text)])].join('|')})`
}

/** For a word that the app asks to have typed. */
export const spanishWord = text => (/^[A-Z]+$/.test(text) && PAIRS.find(([english]) => english === text)?.[1]) || text
