import { tidy } from '@/shared/lib'

const SIGNS = new Map(
  Object.entries({
    ...{ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ', shy: '', hellip: '…', bull: '•', middot: '·' },
    ...{ lsquo: '‘', rsquo: '’', ldquo: '“', rdquo: '”', laquo: '«', raquo: '»', ndash: '–', mdash: '—' },
    ...{ le: '≤', ge: '≥', plusmn: '±', times: '×', deg: '°', micro: 'µ', frac12: '½', sup2: '²' },
    ...{ iquest: '¿', iexcl: '¡', reg: '®', trade: '™', copy: '©' },
  }),
)
const ACCENTS = new Map(
  Object.entries({ grave: '\u0300', acute: '\u0301', circ: '\u0302', tilde: '\u0303', uml: '\u0308', cedil: '\u0327' }),
)
const LAST_CODE_POINT = 0x10ffff

function characterOf(reference: string, name: string): string {
  if (name.startsWith('#')) {
    const code = Number(`0${name.slice(1)}`)
    return code <= LAST_CODE_POINT ? String.fromCodePoint(code) : reference
  }
  const accent = ACCENTS.get(name.slice(1))
  return accent ? (name.charAt(0) + accent).normalize() : (SIGNS.get(name) ?? reference)
}

/** The words of a piece of HTML, to be shown as text. A power keeps a sign, or 10⁹ would read as 109. */
export function plainText(html: string): string {
  const text = html.includes('<')
    ? html.replace(/<(\/?[a-z!?]\w?\w?)[^<>]*>/gi, (...[tag, name, at]: [string, string, number]) => {
        const isPower = name === 'sup' && /\d\d/.test(html.charAt(at - 1) + html.charAt(at + tag.length))
        return (isPower && '^') || (name.toLowerCase() === 'br' ? ' ' : '')
      })
    : html
  return tidy(text.includes('&') ? text.replace(/&(#?\w{1,8});/g, characterOf) : text)
}
