import { chartSvg } from '@/shared/chart'
import { currentLanguage, isolate } from '@/shared/i18n'
import { escapeHtml, joinParts } from '@/shared/lib'

import { linesOf, type DocumentItem, type DocumentSection, type GridCell, type PrintedDocument } from './document'
import { pageStyle } from './pageStyle'

// A line always runs left to right. One that took its direction from a drug's name would turn the dose round.
const paragraph = (line: string) => `<p>${escapeHtml(isolate(line))}</p>`

const titleHtml = ({ title }: DocumentItem, prefix = '') => `<b>${prefix}${escapeHtml(isolate(title))}</b>`

const linesHtml = (item: DocumentItem) => `<div>${linesOf(item).map(paragraph).join('')}</div>`

function listHtml({ layout, items }: DocumentSection): string {
  return items
    .map((item, index) => {
      const title = titleHtml(item, layout === 'questions' ? `${index + 1}. ${item.starred ? '★ ' : ''}` : '')
      const look = `item ${item.chart ? 'drawn' : 'line'}${item.starred ? ' starred' : ''}`
      return `<div class="${look}">${title}${item.chart ? chartSvg(item.chart) : ''}${linesHtml(item)}</div>`
    })
    .join('')
}

function cellHtml(cell: GridCell): string {
  return `<td>${typeof cell === 'string' ? `<span class="${cell}"></span>` : escapeHtml(cell?.text ?? '–')}</td>`
}

/** Every row repeats its group, since a page may break anywhere. */
function gridHtml({ columns = [], items }: DocumentSection): string {
  const grouped = items.some(({ group }) => group)
  const rows = items.map((item, index) => {
    const { group, cells = [] } = item
    const lead = grouped ? `<th scope="row" class="group">${escapeHtml(group ?? '')}</th>` : ''
    const look = group === items[index - 1]?.group ? '' : ' opening'
    return `<tr class="item${look}">${lead}<th scope="row">${titleHtml(item)}${linesHtml(item)}</th>${cells.map(cellHtml).join('')}</tr>`
  })
  const corner = (grouped ? [11, 31] : [42]).map(percent => `<td style="width: ${percent}%"></td>`).join('')
  const heads = columns.map(column => `<th scope="col">${escapeHtml(column)}</th>`)
  return `<table><thead><tr>${corner}${heads.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`
}

function sectionHtml(section: DocumentSection): string {
  const { heading, note, layout, together } = section
  const top = `<h2>${escapeHtml(heading)}</h2>${note ? `<p class="note">${escapeHtml(note)}</p>` : ''}`
  return `<section class="${layout}${together ? ' together' : ''}">${top}${layout === 'grid' ? gridHtml(section) : listHtml(section)}</section>`
}

/** A page that loads nothing and runs nothing. Call it in the language that the document was built in. */
export function documentHtml({ title, owner, subtitle, sections, footnote }: PrintedDocument): string {
  const shown = sections.filter(({ items }) => items.length > 0)
  return `<!doctype html><html lang="${currentLanguage()}" dir="ltr"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${pageStyle(joinParts([title, owner]))}</style></head><body>
<header><h1>${escapeHtml(title)}</h1>${paragraph(subtitle)}</header>
<main class="${shown[0]?.layout === 'panel' ? 'wallet' : ''}">${shown.map(sectionHtml).join('')}</main>
<footer>${escapeHtml(footnote)}</footer></body></html>`
}
