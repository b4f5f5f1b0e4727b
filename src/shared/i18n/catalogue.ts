import type { en } from './en'

type English = typeof en
type Area = keyof English

/** An area's texts in another language: the same keys, no more and no fewer. */
export type Translation<Name extends Area> = Record<keyof English[Name], string>

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key & string

export type TextKey = { [Name in Area]: `${Name}.${WithoutPlural<keyof English[Name]>}` }[Area]

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never

type NamesIn<Texts, Key extends string> = Key extends keyof Texts
  ? Placeholders<Texts[Key]>
  : 'count' | Placeholders<Texts[`${Key}_other` & keyof Texts]>

/** The values that a text must be given. */
export type ValueNames<Key> = Key extends `${infer Name extends Area}.${infer Rest}`
  ? NamesIn<English[Name], Rest>
  : never

/** The key of a text that takes no values. */
export type LabelKey = { [Key in TextKey]: [ValueNames<Key>] extends [never] ? Key : never }[TextKey]
