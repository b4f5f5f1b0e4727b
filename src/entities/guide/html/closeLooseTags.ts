import { BLOCK_TAGS, HEADING_TAGS, INLINE_TAGS } from './tagVocabulary'

const TAG = /<(\/?)(\w+)[^>]*>/g
const BLOCKS = new Set(BLOCK_TAGS)
const SPREADING = new Set([...INLINE_TAGS, ...HEADING_TAGS])

/** Where tags open that are never closed. */
function looseTagOffsets(html: string): Set<number> {
  const loose = new Set<number>()
  const lastOpened = new Map<string, number>()
  for (const { 1: slash, 2: name = '', index } of html.matchAll(TAG)) {
    if (slash) {
      loose.delete(lastOpened.get(name) ?? -1)
    } else if (SPREADING.has(name)) {
      lastOpened.set(name, index)
      loose.add(index)
    }
  }
  return loose
}

/** In sanitised HTML, ends an unclosed link, emphasis or heading at the next block. A browser would run it to the end. */
export function closeLooseTags(html: string): string {
  const loose = looseTagOffsets(html)
  if (loose.size === 0) {
    return html
  }
  const endTags: string[] = []
  return html.replace(/<\/?(\w+)[^>]*>/g, (tag, name: string, offset: number) => {
    const endedHere = BLOCKS.has(name) ? endTags.splice(0).reverse().join('') : ''
    if (loose.has(offset)) {
      endTags.push(`</${name}>`)
    }
    return endedHere + tag
  })
}
