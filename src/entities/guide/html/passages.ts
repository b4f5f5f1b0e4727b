import { fingerprintOf } from '../model/fingerprint'
import { plainText } from './plainText'
import { BLOCK_TAGS, FOUND_TAG, HEADING_TAGS, SET_APART } from './tagVocabulary'

/** The text between two block tags, and where it lies in the HTML. */
interface Block {
  kind: 'heading' | 'item' | 'paragraph'
  html: string
  text: string
  start: number
  /** The first of a table's row. */
  startsRow: boolean
}

/** A paragraph, a table's row, or a stretch of a list with the line that leads into it. */
export interface Passage {
  text: string
  /** The headings since the text before them, the nearest last. */
  headings: string[]
  blocks: Block[]
}

const BLOCK_TAG = new RegExp(`<(/?)(${[...BLOCK_TAGS, ...SET_APART.onItsOwnLine].join('|')})(?=[\\s/>])[^<>]*>|$`, 'gi')
const LISTS = ['ul', 'ol', 'dl', 'table']
const LONGEST_LIST = 400
const LONGEST_HEADING = 300
/** Room for "Learn more about", and not for a statement. */
const LONGEST_POINTER = 45
const LINKED_SHARE = 0.6

function* blocksOf(html: string): Generator<Block> {
  let start = 0
  let listDepth = 0
  let inHeading = false
  let startsRow = false
  for (const { 0: tag, 1: slash, 2: tagName = '', index } of html.matchAll(BLOCK_TAG)) {
    const piece = html.slice(start, index)
    const text = piece.trim() && plainText(piece)
    if (text) {
      const bodyKind = listDepth > 0 ? 'item' : 'paragraph'
      const kind = inHeading && text.length <= LONGEST_HEADING ? 'heading' : bodyKind
      yield { kind, html: piece, text, start, startsRow }
      startsRow = false
    }
    const name = tagName.toLowerCase()
    if (LISTS.includes(name)) {
      listDepth = Math.max(0, listDepth + (slash ? -1 : 1))
    }
    inHeading = !slash && HEADING_TAGS.includes(name)
    startsRow ||= name === 'tr'
    start = index + tag.length
  }
}

function continues({ text, blocks }: Passage, next: Block): boolean {
  const invitesItems = blocks.at(-1)?.kind === 'item' || text.endsWith(':')
  return invitesItems && next.kind === 'item' && !next.startsRow && text.length + next.text.length <= LONGEST_LIST
}

/** Of HTML from `withoutCode`. They come one at a time, so that a long section can be read in steps. */
export function* passagesOf(html: string): Generator<Passage> {
  let headings: string[] = []
  let passage: Passage | undefined
  for (const block of blocksOf(html)) {
    if (passage && continues(passage, block)) {
      passage.text += (/[.:;,?]/.test(passage.text.slice(-1)) ? ' ' : ' · ') + block.text
      passage.blocks.push(block)
    } else {
      if (passage) {
        yield passage
      }
      if (block.kind === 'heading') {
        headings = passage ? [block.text] : [...headings.slice(-1), block.text]
      }
      passage = block.kind === 'heading' ? undefined : { text: block.text, headings, blocks: [block] }
    }
  }
  if (passage) {
    yield passage
  }
}

/** True when a passage only points to other pages, and says nothing itself. */
export function isLinkLabel({ blocks }: Passage): boolean {
  const body = blocks.length > 1 ? blocks.filter(({ kind }) => kind === 'item') : blocks
  const html = body.map(block => block.html).join('')
  if (!html.includes('</a>')) {
    return false
  }
  const [before = '', ...links] = html.split(/<a\b/)
  const unlinked = [before, ...links.map(link => link.slice(link.indexOf('</a>')))].map(plainText)
  const ownLength = unlinked.join('').length
  const endsInLink = (unlinked.at(-1) ?? '').length <= 1
  const length = body.reduce((sum, { text }) => sum + text.length, 0)
  return ownLength <= length * (1 - LINKED_SHARE) || (endsInLink && ownLength <= LONGEST_POINTER)
}

/** An id follows from the words, so after a refresh it leads to the same passage or to none. */
export function withPassageFound(html: string, passageId: string): string {
  for (const { text, blocks } of passagesOf(html)) {
    if (fingerprintOf(text) === passageId) {
      return blocks.reduceRight(
        (whole, { start, html: piece }) =>
          `${whole.slice(0, start)}<${FOUND_TAG}>${piece}</${FOUND_TAG}>${whole.slice(start + piece.length)}`,
        html,
      )
    }
  }
  return html
}
