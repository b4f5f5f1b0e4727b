import { filterXSS, friendlyAttrValue, type IWhiteList } from 'xss'
import { escapeHtml } from '@/shared/lib'

const names = (list: string) => list.split(' ')

export const HEADING_TAGS = names('h1 h2 h3 h4 h5 h6')
export const INLINE_TAGS = names('a b strong i em u s del ins sub sup small code q')
export const BLOCK_TAGS = [
  ...HEADING_TAGS,
  ...names('p div hr ul ol li dl dt dd blockquote pre figure figcaption table caption thead tbody tfoot tr th td'),
]

const ALLOWED: IWhiteList = {
  ...Object.fromEntries([...BLOCK_TAGS, ...INLINE_TAGS, 'span', 'br'].map(tag => [tag, []])),
  a: ['href'],
  img: ['src', 'alt'],
  ol: ['start', 'type'],
  th: ['colspan', 'rowspan', 'scope'],
  td: ['colspan', 'rowspan'],
}

/** Removed tags whose text must not run into its neighbours'. */
const SET_APART = {
  onItsOwnLine: names(
    'address article aside center details fieldset footer form header iframe legend main nav noscript section summary',
  ),
  bySpaces: names('button input label option select textarea'),
}

const CODE_WITH_ITS_TEXT = /<(script|style|template|head)(?=[\s>])[\s\S]*?<\/\1\s*>/gi
/** The library would take "< 50 and >" for a tag, and remove it. */
const LESS_THAN_SIGN = /<(?![a-z/!?])/gi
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
  return description && `<span class="picture"><b>Picture not shown</b> ${description}</span>`
}

/** HTML that can neither run nor load anything. Each link leads to a web page or to a place in the same text. */
export function sanitize(html: string, webUrl: string | undefined): string {
  const places = new Set([...html.matchAll(PLACE_NAME)].map(([, name]) => `#${name}`))

  function linkAttribute(link: string): string {
    const address = places.has(link) ? `#${PLACE_PREFIX}${link.slice(1)}` : webAddressOf(link, webUrl)
    return address ? attribute('href', address) : ''
  }

  return filterXSS(html.replace(CODE_WITH_ITS_TEXT, '').replace(LESS_THAN_SIGN, '&lt;'), {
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
