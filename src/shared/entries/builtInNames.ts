import { inLanguage, LANGUAGES } from '@/shared/i18n'
import { fold, sortBy, tidy } from '@/shared/lib'

const SHORTEST_STEM = 5

const wordsOf = (text: string) => tidy(fold(text).replace(/[^\p{L}\p{N}%+]/gu, ' '))

/**
 * Names that Fernway suggests. A record that took one keeps its key, so it follows the language and stays one record.
 * `otherWords` holds, between commas, what else people call each.
 */
export function builtInNames<Key extends string>(otherWords: Record<Key, string>, labelOf: (key: Key) => string) {
  interface Named {
    name: string
    builtIn?: Key
  }

  const keys = Object.keys(otherWords) as [Key, ...Key[]]
  let known: { key: Key; phrase: string; isName: boolean }[] | undefined

  const phrases = () =>
    (known ??= keys.flatMap(key => [
      ...LANGUAGES.map(language => ({ key, phrase: wordsOf(inLanguage(language, () => labelOf(key))), isName: true })),
      ...otherWords[key].split(',').flatMap(other => (other ? { key, phrase: wordsOf(other), isName: false } : [])),
    ]))

  function lookUp(name: string) {
    const wanted = wordsOf(name)
    return phrases().find(({ phrase }) => phrase === wanted)
  }

  function keyOf({ name, builtIn }: Named): Key | undefined {
    const found = builtIn ? undefined : lookUp(name)
    return found?.isName ? found.key : builtIn
  }

  function nameOf({ name, builtIn }: Named): string {
    const label = builtIn && labelOf(builtIn)
    return label && label !== name && fold(label) !== fold(name) ? label : name
  }

  /** The user's own names and then built-in ones, narrowed by what has been typed so far. */
  function suggest(own: readonly Named[], typed = ''): string[] {
    const wanted = ` ${wordsOf(typed)}`
    const fitting = new Set(phrases().flatMap(({ key, phrase }) => (` ${phrase}`.includes(wanted) ? key : [])))
    const ownKeys = own.map(keyOf)
    const fits = ({ name }: Named, index: number) =>
      fitting.has(ownKeys[index] as Key) || ` ${wordsOf(name)}`.includes(wanted)
    return [
      ...own.filter(fits).map(nameOf),
      ...keys.filter(key => fitting.has(key) && !ownKeys.includes(key)).map(labelOf),
    ]
  }

  return {
    keys,
    suggest,

    /** The built-in names that fit what has been typed, and that no record has yet. */
    unused(own: readonly Named[], typed = ''): string[] {
      const taken = own.map(nameOf)
      return suggest(own, typed).filter(name => !taken.includes(name))
    },

    /** In the present language for a built-in name. The user's own words and spelling never change. */
    nameOf,

    /** What to store for a typed name. */
    named(typed: string): Named {
      const key = keyOf({ name: typed })
      return { name: tidy(typed), builtIn: key && fold(labelOf(key)) === fold(typed) ? key : undefined }
    },

    /** The record with this name, however it is capitalised or spaced, and in whichever language. */
    find<T extends Named>(records: readonly T[], typed: string): T | undefined {
      const [wanted, key] = [fold(typed), keyOf({ name: typed })]
      return records.find(each => fold(nameOf(each)) === wanted) ?? (key && records.find(each => keyOf(each) === key))
    },

    /** What a record stands for, also when the user chose another word for it. */
    meaningOf: (record: Named): Key | undefined => record.builtIn ?? lookUp(record.name)?.key,

    /** What a search is about. The longest phrase in it decides. */
    search(query: string): Key | undefined {
      const asked = wordsOf(query)
      const isStemOf = (phrase: string) =>
        asked.length >= SHORTEST_STEM && phrase.startsWith(asked) && !phrase.includes(' ', asked.length)
      const within = phrases().filter(({ phrase }) => ` ${asked} `.includes(` ${phrase} `) || asked === `${phrase}s`)
      return (sortBy(within, ({ phrase }) => -phrase.length)[0] ?? phrases().find(({ phrase }) => isStemOf(phrase)))
        ?.key
    },
  }
}
