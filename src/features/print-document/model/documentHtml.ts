import { plot, type ChartData } from '@/shared/chart'
import { dayOf, escapeHtml, formatDay } from '@/shared/lib'
import { linesOf, type DocumentItem, type DocumentSection, type PrintedDocument } from './document'

const CHART = { width: 150, height: 50, inset: 4 }
const GUTTER = 16

// Black on white with no backgrounds, since printers drop them and many have no colour.
const STYLE = `
@page { margin: 12mm }
body { margin: 0; font: 10pt/1.3 Roboto, -apple-system, Helvetica, Arial, sans-serif; color: #000; background: #fff }
h1 { margin: 0; font-size: 16pt }
h2 { margin: 8pt 0 2pt; border-bottom: 1pt solid; font-size: 11pt; break-after: avoid }
p, b { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
.item { padding: 2pt 0; break-inside: avoid; page-break-inside: avoid }
.rows .item { display: flex; gap: 8pt }
.rows .item + .item { border-top: 0.5pt solid #888 }
.rows b { flex: 0 0 24% }
.rows div div { min-width: 0 }
.questions b { font-weight: normal }
.questions .starred b { font-weight: bold }
.questions .item { padding-bottom: 20pt; border-bottom: 0.5pt dotted }
.charts .item { display: inline-block; box-sizing: border-box; width: 25%; padding-right: 6pt; vertical-align: top }
.charts p, footer { font-size: 8.5pt }
svg { display: block; width: 100%; font-size: 9px }
footer { margin-top: 8pt }`

function chartSvg(data: ChartData): string {
  const { line, band = '', dots, yOf } = plot(data, CHART)
  const { width, height } = CHART
  const axis = [data.scale[0] ?? 0, data.scale.at(-1) ?? 0].map(
    value =>
      `<path d="M0 ${yOf(value)}H${width}" stroke="#888" stroke-width="0.5"/><text x="-2" y="${yOf(value) + 3}" text-anchor="end">${value}</text>`,
  )
  return `<svg aria-hidden="true" viewBox="${-GUTTER} 0 ${width + GUTTER} ${height + 10}">${axis.join('')}
<polygon points="${band}" fill="#ccc"/><polyline points="${line}" fill="none" stroke="#000"/>
${dots.map(({ x, y }) => `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="1.5"/>`).join('')}
<text y="${height + 8}">${formatDay(dayOf(data.from))}</text>
<text x="${width}" y="${height + 8}" text-anchor="end">${formatDay(dayOf(data.to))}</text></svg>`
}

function itemHtml(item: DocumentItem, prefix: string): string {
  const lines = linesOf(item).map(line => `<p dir="auto">${escapeHtml(line)}</p>`)
  const title = `<b>${prefix}${item.starred ? '★ ' : ''}<bdi>${escapeHtml(item.title)}</bdi></b>`
  return `<div class="item${item.starred ? ' starred' : ''}">${title}${item.chart ? chartSvg(item.chart) : ''}<div>${lines.join('')}</div></div>`
}

function sectionHtml({ heading, layout, items }: DocumentSection): string {
  const rows = items.map((item, index) => itemHtml(item, layout === 'questions' ? `${index + 1}. ` : ''))
  return items.length > 0 ? `<section class="${layout}"><h2>${escapeHtml(heading)}</h2>${rows.join('')}</section>` : ''
}

/** A page that loads nothing and runs nothing. */
export function documentHtml({ title, subtitle, sections, footnote }: PrintedDocument): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style></head><body>
<h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>${sections.map(sectionHtml).join('')}
<footer>${escapeHtml(footnote)}</footer></body></html>`
}
