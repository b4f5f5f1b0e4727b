import { isolate, t } from '@/shared/i18n'

/** Lower case without accents or stray spaces, for comparing what people type. */
export function fold(text: string): string {
  return tidy(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, ' ')
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** "a, b and c" */
export function listInWords(items: readonly string[]): string {
  const others = joinParts(items.slice(0, -1), ', ')
  return others ? t('common.list', { others, last: items.at(-1) ?? '' }) : joinParts(items)
}

/** Joins the parts that are there, each in its own direction. */
export function joinParts(parts: readonly (string | false | undefined)[], separator = ' · '): string {
  return parts.flatMap(part => (part ? isolate(part) : [])).join(separator)
}
