import { escapeHtml } from '@/shared/lib'
import { plot, type ChartData } from './geometry'
import { ticksOf } from './scale'
import { endsOf } from './series'

const [WIDTH, HEIGHT, INSET] = [166, 50, 4]
const LETTER_WIDTH = 5.2

/** A small chart for paper, in black and grey. It fills the width that it is given. */
export function chartSvg(data: ChartData): string {
  const ticks = ticksOf(data).filter((_, index, all) => index === 0 || index === all.length - 1)
  const gutter = Math.ceil(Math.max(2, ...ticks.map(({ label }) => label.length)) * LETTER_WIDTH) + 3
  const width = WIDTH - gutter
  const { lines, earlier, bars, symbols, range, yOf } = plot(data, { width, height: HEIGHT, inset: INSET })
  const [first = '', last = ''] = endsOf(data).map(escapeHtml)
  const circles = (dots: readonly { x: number; y: number }[], radius: number) =>
    dots.map(({ x, y }) => `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius}"/>`).join('')

  const parts = [
    range ? `<rect y="${range.y}" width="${width}" height="${range.height}" fill="#e6e6e6"/>` : '',
    ...ticks.map(
      ({ value, label }) =>
        `<path d="M0 ${yOf(value)}H${width}" stroke="#888" stroke-width="0.5"/><text x="-2" y="${yOf(value) + 3}" text-anchor="end">${escapeHtml(label)}</text>`,
    ),
    ...earlier.map(
      each =>
        `<path d="${each.line}${each.symbols.join('')}" fill="none" stroke="#888" stroke-width="0.6"/><g fill="#888">${circles(each.dots, 0.8)}</g>`,
    ),
    bars ? `<path d="${bars.path}" stroke="#000" stroke-width="${bars.width}"/>` : '',
    ...lines.map(
      ({ band, line, dots }) =>
        `<path d="${band}" fill="#ccc"/><path d="${line}" fill="none" stroke="#000" stroke-width="${data.earlier ? 1.6 : 1}"/>${circles(dots, 1.5)}`,
    ),
    `<path d="${symbols.join('')}" fill="none" stroke="#000" stroke-width="0.7"/>`,
    `<text y="${HEIGHT + 8}">${first}</text><text x="${width}" y="${HEIGHT + 8}" text-anchor="end">${last}</text>`,
  ]
  return `<svg aria-hidden="true" font-size="9" viewBox="${-gutter} 0 ${WIDTH} ${HEIGHT + 10}">${parts.join('')}</svg>`
}
