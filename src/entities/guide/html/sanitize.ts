import { filterXSS, friendlyAttrValue, type IWhiteList } from 'xss'
import { currentLanguage, t } from '@/shared/i18n'
import { escapeHtml } from '@/shared/lib'
import { BLOCK_TAGS, FOUND_START, FOUND_TAG, INLINE_TAGS, SET_APART } from './tagVocabulary'

const ALLOWED: IWhiteList = {
  ...Object.fromEntries([...BLOCK_TAGS, ...INLINE_TAGS, 'span', 'br'].map(tag => [tag, []])),
  a: ['href'],
  img: ['src', 'alt'],
  ol: ['start', 'type'],
  th: ['colspan', 'rowspan', 'scope'],
  td: ['colspan', 'rowspan'],
}

/** The library would take "< 50 and >" for a tag, and remove it. */
const LESS_THAN_SIGN = /<(?![a-z/!?])/gi
/** The library reads a whole tag again at each space in it, so a tag with hundreds loses its attributes. */
const CROWDED_TAG = /<(\w+)(?=\s)(?:[^\s<>]*\s){300}[^<>]*>?/g
const PLACE_NAME = /\s(?:id|name)\s*=\s*["']?([^\s"'>]+)/gi
const EMBEDDED_PICTURE = /^data:image\/(png|jpeg|gif|webp);base64,[\w+/=]+$/
/** Keeps the publisher's ids apart from the page's own. */
const PLACE_PREFIX = 'at-'

const attribute = (name: string, value: string) => `${name}="${escapeHtml(value)}"`
const decoded = (value: string) => friendlyAttrValue(value).replace(/&amp;/g, '&')

function webAddressOf(link: string, base: string | undefined): string | undefined {
  try {
    // Nearly every link is absolute already, and parsing hundreds of them is slow on a phone.
    const address = /^https?:\/\/\S+$/.test(link) ? link : new URL(link, base).href
    return /^https?:\/\//.test(address) ? address : undefined
  } catch {
    return undefined
  }
}

function inPlaceOf(tag: string, isClosing: boolean | undefined): string {
  if (tag === FOUND_TAG) {
    return isClosing ? '</span>' : `${FOUND_START}>`
  }
  if (SET_APART.onItsOwnLine.includes(tag)) {
    return isClosing ? '</div>' : '<div>'
  }
  return SET_APART.bySpaces.includes(tag) ? ' ' : ''
}

function pictureOrItsDescription(tag: string): string {
  const source = / src="[^"]*"/.exec(tag)?.[0]
  const description = / alt="([^"]*)"/.exec(tag)?.[1] ?? ''
  if (source) {
    return `<img${source} alt="${description}">`
  }
  const note = `<b lang="${currentLanguage()}">${t('guides.pictureNotShown')}</b>`
  return description && `<span class="picture">${note} ${description}</span>`
}

/** HTML that can neither run nor load anything. Each link leads to a web page or to a place in the same text. */
export function sanitize(html: string, webUrl: string | undefined): string {
  const places = new Set([...html.matchAll(PLACE_NAME)].map(([, name]) => `#${name}`))

  function linkAttribute(link: string): string {
    const address = places.has(link) ? `#${PLACE_PREFIX}${link.slice(1)}` : webAddressOf(link, webUrl)
    return address ? attribute('href', address) : ''
  }

  return filterXSS(html.replace(CROWDED_TAG, '<$1>').replace(LESS_THAN_SIGN, '&lt;'), {
    allowList: ALLOWED,
    css: false,
    onIgnoreTag: (tag, _, { isClosing }) => inPlaceOf(tag, isClosing),
    onTagAttr(tag, name, value) {
      if (name === 'id' || (tag === 'a' && name === 'name')) {
        return attribute('id', PLACE_PREFIX + value)
      }
      if (tag === 'a' && name === 'href') {
        return linkAttribute(decoded(value))
      }
      return name === 'src' && !EMBEDDED_PICTURE.test(value) ? '' : undefined
    },
  }).replace(/<img\b[^>]*>/g, pictureOrItsDescription)
}
