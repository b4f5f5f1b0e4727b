import { LIGHT } from '@/shared/appearance'

const { brand, outline, quiet } = LIGHT

// Nothing depends on a background or a colour, since printers drop the first and many lack the second.
const STYLE = `
* { box-sizing: border-box }
body { margin: 0; font: 9.5pt/1.3 Roboto, -apple-system, Helvetica, Arial, sans-serif; color: #000; background: #fff }
header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-end; gap: 0 12pt;
  padding-bottom: 4pt; border-bottom: 2pt solid ${brand} }
header p { text-align: right }
h1 { margin: 0; font-size: 19pt }
h2 { margin: 9pt 0 2pt; padding-bottom: 1pt; border-bottom: 0.75pt solid; color: ${brand}; font-size: 11pt }
h2, .note { break-after: avoid }
p, b { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
.note, footer { color: ${quiet}; font-size: 8pt }
footer { margin-top: 8pt; break-before: avoid }
.item { padding: 2pt 0 }
.item, .together { break-inside: avoid }

.facts { display: flex; flex-wrap: wrap; gap: 0 18pt; margin-top: 7pt; padding: 4pt 8pt; border: 0.75pt solid ${outline}; border-radius: 5pt }
.facts h2 { display: none }
.facts .item { flex: 1 1 auto; min-width: 0 }
.facts b, .panel b { color: ${quiet}; font-size: 8pt; font-weight: normal }
.facts p { font-size: 10.5pt; font-weight: bold }

.rows .line, .charts .line, .panel .line { display: flex; gap: 8pt }
.rows .item + .line, .charts .item + .line { border-top: 0.5pt solid #ccc }
.rows b, .charts .line b { flex: 0 0 23% }
.line div { min-width: 0 }

.questions b { font-size: 10.5pt; font-weight: normal }
.questions .starred b { font-weight: bold }
.questions .item { padding-bottom: 19pt; border-bottom: 0.5pt dotted ${quiet} }

.charts { orphans: 1; widows: 1 }
.drawn { display: inline-block; width: 25%; padding: 2pt 7pt 4pt 0; vertical-align: top }
/* The last chart has its words beside it, where its row has room left. */
.drawn:last-child:not(:nth-of-type(4n)) { display: inline-grid; grid-template-columns: calc(50% - 7pt) 50%; column-gap: 7pt; width: 50%; padding-right: 0 }
.drawn b { grid-column: 1 / -1 }
.drawn p { font-size: 8pt }
svg { display: block; width: 100%; overflow: visible }

table { width: 100%; margin-top: 3pt; border-collapse: collapse; table-layout: fixed }
th, td { padding: 3pt 4pt; border: 0.5pt solid ${outline}; font-weight: normal; text-align: center; overflow-wrap: anywhere }
thead th { font-weight: bold; white-space: pre-line }
thead td { border: 0 }
tbody th { text-align: left }
tbody th b { font-size: 10.5pt }
td, thead th { padding: 3pt 1pt; font-size: 8.5pt }
.group { font-weight: bold }
.opening { border-top: 1.5pt solid }
.box { display: block; width: 15pt; height: 15pt; margin: auto; border: 1pt solid; border-radius: 2pt }
.room { display: block; height: 54pt }

.panel { display: table-cell; width: 85.6mm; max-width: 85.6mm; height: 54mm; padding: 2.5mm 3mm; border: 0.75pt solid; font-size: 8.5pt; line-height: 1.2 }
.panel + .panel { border-left: 0 }
.panel:first-child { border-right: 0.5pt dashed ${outline} }
.wallet { display: table; margin: 12mm auto }
.panel h2 { margin: 0 0 2pt; border-bottom-width: 1.5pt; font-size: 9.5pt }
.panel .item { gap: 4pt; align-items: baseline; padding: 1.25pt 0 }
.panel b { flex: 0 0 29%; font-size: 7pt }
.panel .starred p { font-size: 9.5pt; font-weight: bold }`

/** Every character is written by its code, so that no text can end the string or the style. */
const cssString = (text: string) => `"${[...text].map(each => `\\${each.codePointAt(0)?.toString(16)} `).join('')}"`

/** Pages come apart, so each names its document and its number, where the printer can draw in the margin. */
export function pageStyle(runningTitle: string): string {
  const type = `font: 7.5pt Roboto, Helvetica, Arial, sans-serif; color: ${quiet}`
  return `@page { margin: 12mm;
  @bottom-left { content: ${cssString(runningTitle)}; ${type} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${type} } }${STYLE}`
}
