/* eslint-disable no-restricted-syntax -- This is CSS, not text. */
import { CORNER, DARK, SIZE, SPACE, TYPE, TYPEFACE, type Palette } from '@/shared/appearance'

/** Long reading wants slightly larger and looser type than the app's lists. Enlarged text needs less leading. */
const READING = { fontSize: TYPE.body.fontSize + 1, lineHeight: 'calc(1.2em + 7px)', measure: 38 }

/** Relative, so that the reader's and the system's enlargement reach every size. */
const em = ({ fontSize }: { fontSize: number }) => `${(fontSize / TYPE.body.fontSize).toFixed(3)}em`

/** A heading stops growing before a single word would fill the line, but is never smaller than the text. */
const headingSize = (type: { fontSize: number }) => `max(1em, min(${em(type)}, ${type.fontSize / 3}vw))`

/** A table's right edge is shaded until its last column has been scrolled into sight. */
export function readerStyle(palette: Palette, scale: number): string {
  const { page, field, text, quiet, brand, brandTint, warning, warningTint, outline, rule } = palette
  const { xs, sm, md, lg, xxl } = SPACE
  const card = `border: 1px solid ${rule}; border-radius: ${CORNER.card}px;`
  const target = `display: flex; align-items: center; min-height: ${SIZE.touch}px;`
  return `
* { box-sizing: border-box }
html { color-scheme: ${palette === DARK ? 'dark' : 'light'}; background: ${page}; color: ${text} }
body {
  max-width: ${READING.measure}em; margin: 0 auto; padding: ${lg}px ${md}px ${xxl}px; overflow-wrap: break-word;
  font: calc(${em(READING)} * ${scale}) / ${READING.lineHeight} ${TYPEFACE}, system-ui, sans-serif;
}
h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.4em; font-size: 1em; line-height: 1.3 }
[id] { scroll-margin-top: ${md}px }
[tabindex='-1'] { outline: none }
h1 { margin: 0; font-size: ${headingSize(TYPE.display)}; line-height: 1.2 }
h2 { font-size: ${headingSize(TYPE.large)} }
h3 { font-size: ${headingSize(TYPE.heading)} }
h5, h6 { color: ${quiet} }
h2 + h3, h3 + h4 { margin-top: 0.8em }
header { margin-bottom: ${md}px }
header p { margin: ${xs}px 0; font-size: ${em(TYPE.small)}; line-height: 1.4; color: ${quiet} }
header .guide { font-weight: 500; color: ${brand} }
header .notice {
  margin-top: ${md}px; padding: ${sm + xs}px ${md}px; border: 2px solid ${warning}; border-radius: ${CORNER.card}px;
  font-size: 1em; background: ${warningTint}; color: ${text};
}
.found { display: block; border-radius: 2px; background: ${brandTint}; box-shadow: 0 0 0 ${xs + 2}px ${brandTint} }
p, ul, ol, dl, pre, figure, blockquote, .table { margin: 0 0 1em }
ul, ol { padding-left: 1.3em }
ol { padding-left: 1.7em }
li { margin: 0.35em 0 }
li > p, li > ul, li > ol { margin: 0.35em 0 }
li::marker { color: ${brand} }
dt, caption { font-weight: 700; text-align: left }
dd { margin: 0 0 0.5em ${md}px }
sub, sup { line-height: 0 }
pre { white-space: pre-wrap }
hr { margin: 1.5em 0; border: 0; border-top: 1px solid ${rule} }
img { max-width: 100% }
a { color: inherit }
a[href] { text-decoration: underline dotted ${outline}; text-decoration-thickness: 1px; text-underline-offset: 0.22em }
a[href]:active { color: ${brand}; background: ${brandTint} }
blockquote { padding: ${sm}px ${md}px; border-radius: ${CORNER.control}px; background: ${brandTint} }
blockquote > :last-child { margin-bottom: 0 }
figcaption, .picture { font-size: ${em(TYPE.small)}; line-height: 1.5; color: ${quiet} }
.picture { display: block; margin: 1em 0; padding: ${md}px; ${card} background: ${field} }
.picture b { display: block; font-weight: 500; color: ${text} }
.table {
  overflow-x: auto; ${card}
  background:
    linear-gradient(${page}, ${page}) right / ${lg}px 100% no-repeat local,
    linear-gradient(to left, ${outline} -150%, transparent) right / ${lg}px 100% no-repeat;
}
table { min-width: 100%; border-collapse: collapse; border-style: hidden; font-size: ${em(TYPE.small)}; line-height: 1.45 }
th, td, caption { padding: ${sm}px ${sm + xs}px }
th, td { min-width: 7.5em; border: 1px solid ${rule}; text-align: left; vertical-align: top }
th { background: ${brandTint} }
nav { margin: ${md}px 0 ${lg}px; ${card} background: ${field} }
nav summary { ${target} justify-content: space-between; gap: ${md}px; padding: ${sm}px ${md}px; font-weight: 500; list-style: none; cursor: pointer }
nav summary::-webkit-details-marker { display: none }
nav summary::after {
  content: ''; flex: none; width: 0.45em; height: 0.45em; margin-right: ${xs}px;
  border: solid ${brand}; border-width: 0 2px 2px 0; transform: translateY(-25%) rotate(45deg);
}
nav [open] summary::after { transform: translateY(25%) rotate(225deg) }
nav ul { margin: 0; padding: 0 ${md}px; list-style: none }
nav li { margin: 0; border-top: 1px solid ${rule} }
nav a[href], a[href].way-back { ${target} padding: ${sm}px 0; line-height: 1.35; overflow-wrap: anywhere; text-decoration: none; color: ${brand} }
nav a.depth-0 { font-weight: 500 }
nav a.depth-1 { padding-left: ${md}px; font-size: ${em(TYPE.small)}; color: ${text} }
a[href].way-back { width: fit-content; margin-left: auto; font-size: ${em(TYPE.small)}; font-weight: 500 }
main > h2:first-child { margin-top: ${lg}px }
nav + h2, .way-back + h2, .way-back + h3 { margin-top: 0 }
`
}
