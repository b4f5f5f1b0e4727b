import { escapeAttrValue } from 'xss'

/** Text that stays text, between tags or in a quoted attribute. The library leaves ampersands alone. */
export function escapeHtml(text: string): string {
  return escapeAttrValue(text.replace(/&/g, '&amp;'))
}
