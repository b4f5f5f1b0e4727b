import { foreignLanguageOf, standingOf, type Guide } from '@/entities/guide'
import type { Palette } from '@/shared/appearance'
import { currentLanguage, t } from '@/shared/i18n'
import { escapeHtml, formatDay, joinParts } from '@/shared/lib'
import { readerStyle } from './readerStyle'

/** A second guard: a remote picture would tell its host which cancer someone is reading about. */
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`

/** With no script to scroll, the page snaps to the passage as it loads and then lets go. */
const START_AT_PASSAGE = `
html { animation: hold 0.7s }
@keyframes hold { from, to { scroll-snap-type: y mandatory } }
#passage { scroll-snap-align: start; scroll-margin-top: 18vh }`

interface SectionPage {
  /** From `readableHtml`. */
  body: string
  /** The section's name. */
  section: string
  guide: Guide
  withTitle: boolean
  reviewedAt?: string
  palette: Palette
  scale: number
}

/** The page is in the guide's language, and the app's own words on it are in the app's. */
export function sectionPage({ body, section, guide, withTitle, reviewedAt, palette, scale }: SectionPage): string {
  const standing = standingOf(guide)
  const reviewed = reviewedAt ? t('guides.reviewed', { day: formatDay(reviewedAt) }) : t('guides.noReviewDate')
  return `<!doctype html>
<html lang="${guide.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${section}</title>
<style>${readerStyle(palette, scale)}${body.includes(' id="passage"') ? START_AT_PASSAGE : ''}</style>
</head>
<body id="top" tabindex="-1">
<header lang="${currentLanguage()}">
${withTitle ? `<p class="guide" lang="${guide.language}">${escapeHtml(guide.title)}</p>` : ''}
<h1>${section}</h1>
<p>${joinParts([reviewed, foreignLanguageOf(guide)])}</p>
${standing ? `<p class="notice" role="note">${t(`guides.notice.${standing}`)}</p>` : ''}
</header>
<main>${body}</main>
</body>
</html>`
}
