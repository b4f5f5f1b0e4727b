import { currentLanguage, t } from '@/shared/i18n'
import { groupBy, tidy } from '@/shared/lib'

interface Heading {
  anchor: string
  /** Still escaped, as in the HTML. */
  text: string
  /** How many headings it stands under. */
  depth: number
  /** Characters of text before it. */
  position: number
}

/** It gives up at the next heading, so that unclosed ones do not each read to the end. */
const HEADING = /<h([1-6])([^>]*)>((?:(?!<h[1-6])[\s\S])*?)<\/h[1-6]>/g
/** About four phone screens of text. */
const LONG_TEXT = 3000
const FEWEST_LINKS = 3
const MOST_LINKS = 15
/** A longer list is no quicker to read than the text. */
const TOO_MANY_LINKS = 100

const textOf = (html: string) => html.replace(/<[^>]*>/g, '')

function headingsOf(html: string): Heading[] {
  let levelsAbove: number[] = []
  let position = 0
  let counted = 0
  return [...html.matchAll(HEADING)].map(({ 1: level, 3: content = '', index }, order) => {
    levelsAbove = [...levelsAbove.filter(above => above < Number(level)), Number(level)]
    position += textOf(html.slice(counted, index)).length
    counted = index
    return { anchor: `part-${order + 1}`, text: tidy(textOf(content)), depth: levelsAbove.length - 1, position }
  })
}

/** Two levels where that is a short list, and otherwise one. A heading that repeats, such as "Key points", is no guide. */
function worthListing(headings: Heading[]): Heading[] {
  const byText = groupBy(headings, ({ text }) => text)
  const repeats = ({ text }: Heading) => byText.get(text)?.length !== 1
  const both = headings.filter(each => each.text && (each.depth === 0 || (each.depth === 1 && !repeats(each))))
  const main = both.filter(({ depth }) => depth === 0)
  const listed = both.length > MOST_LINKS && main.length >= FEWEST_LINKS ? main : both
  return listed.length >= FEWEST_LINKS && listed.length < TOO_MANY_LINKS ? listed : []
}

function contentsOf(listed: Heading[]): string {
  const links = listed.map(
    ({ anchor, text, depth }) => `<li><a class="depth-${depth}" href="#${anchor}">${text}</a></li>`,
  )
  const title = t('guides.onThisPage')
  return `<nav aria-label="${title}"><details><summary lang="${currentLanguage()}">${title}</summary><ul>${links.join('')}</ul></details></nav>`
}

/** Renumbers the headings of sanitised HTML from h2 with no gaps, and gives a long text links to them and back. */
export function withOutline(html: string): string {
  const headings = headingsOf(html)
  const listed = textOf(html).length > LONG_TEXT ? worthListing(headings) : []
  const wayBack = `<a class="way-back" href="#top" lang="${currentLanguage()}">${t('guides.backToTop')}</a>`
  let lastWayBack = 0
  let next = 0

  const body = html.replace(HEADING, (...[, , attributes, content]: string[]) => {
    const heading = headings[next++]
    if (!heading?.text) {
      return content ?? ''
    }
    const offersWayBack = listed.includes(heading) && heading.position - lastWayBack > LONG_TEXT
    lastWayBack = offersWayBack ? heading.position : lastWayBack
    const tag = `h${Math.min(6, heading.depth + 2)}`
    const title = `<${tag} id="${heading.anchor}" tabindex="-1"><span${attributes}>${content}</span></${tag}>`
    return offersWayBack ? wayBack + title : title
  })
  return listed.length > 0 ? contentsOf(listed) + body + wayBack : body
}
