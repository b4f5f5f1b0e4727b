import { closeLooseTags } from './closeLooseTags'
import { withOutline } from './outline'
import { sanitize } from './sanitize'

const TEXT_OR_PICTURE = /(^|>)\s*[^\s<]|<img/

/** The publisher's HTML, made safe and fitted to a phone. Empty when there is nothing to read. */
export function readableHtml(html: string, webUrl: string | undefined): string {
  const safe = sanitize(html, webUrl)
  if (!TEXT_OR_PICTURE.test(safe)) {
    return ''
  }
  return withOutline(closeLooseTags(safe))
    .replace(/<table\b/g, '<div class="table" role="group" aria-label="Table" tabindex="0"><table')
    .replace(/<\/table>/g, '</table></div>')
}
