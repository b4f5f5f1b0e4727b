import type { Palette } from '@/shared/appearance'
import { escapeHtml, formatDay } from '@/shared/lib'
import { readerStyle } from './readerStyle'

/** A second guard: a remote picture would tell its host which cancer someone is reading about. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'"

interface SectionPage {
  /** From `readableHtml`. */
  body: string
  sectionName: string
  guideTitle?: string
  reviewedAt?: string
  palette: Palette
  scale: number
}

export function sectionPage({ body, sectionName, guideTitle, reviewedAt, palette, scale }: SectionPage): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${sectionName}</title>
<style>${readerStyle(palette, scale)}</style>
</head>
<body id="top" tabindex="-1">
<header>
${guideTitle ? `<p class="guide">${escapeHtml(guideTitle)}</p>` : ''}
<h1>${sectionName}</h1>
<p>${reviewedAt ? `Reviewed ${formatDay(reviewedAt)}` : 'No review date given'}</p>
</header>
<main>${body}</main>
</body>
</html>`
}
