import { t } from '@/shared/i18n'
import { closeLooseTags } from './closeLooseTags'
import { withOutline } from './outline'
import { withPassageFound } from './passages'
import { sanitize } from './sanitize'
import { FOUND_START } from './tagVocabulary'
import { withoutCode } from './withoutCode'

const TEXT_OR_PICTURE = /(^|>)\s*[^\s<]|<img/

/** The publisher's HTML, made safe and fitted to a phone. Empty when there is nothing to read. */
export function readableHtml(html: string, webUrl: string | undefined, passageId?: string): string {
  const prose = withoutCode(html)
  const safe = sanitize(passageId ? withPassageFound(prose, passageId) : prose, webUrl)
  if (!TEXT_OR_PICTURE.test(safe)) {
    return ''
  }
  return withOutline(closeLooseTags(safe))
    .replace(FOUND_START, `${FOUND_START} id="passage"`)
    .replace(/<table\b/g, `<div class="table" role="group" aria-label="${t('guides.table')}" tabindex="0"><table`)
    .replace(/<\/table>/g, '</table></div>')
}
