import { heightOn, type Scale } from './scale'

export interface Point {
  /** An instant, or a day of the cycle. */
  at: number
  value: number
  /** A bound or words. It has no place on the scale, so it is drawn beside it and no line reaches it. */
  offScale?: 'below' | 'above' | 'words'
  /** No line joins it to the point before. */
  afterGap?: boolean
}

export interface ChartData extends Scale {
  /** In order of `at`. */
  points: readonly Point[]
  /** The lower numbers of a blood pressure. */
  second?: readonly Point[]
  /** Earlier cycles, drawn behind. Their presence makes `at` a day of the cycle. */
  earlier?: readonly (readonly Point[])[]
  /** Draws bars, each this far from the next, in place of a line. */
  barSpacing?: number
  /** From the user's own report. */
  range?: { low?: number; high?: number; label: string | undefined }
  from: number
  to: number
}

export interface Box {
  width: number
  height: number
  /** Room at each edge, so that a dot on an axis is whole. */
  inset: number
}

const DOT_WIDTH = 6
const MOST_POINTS_PER_DOT = 3

/** The lowest and highest point of each column. */
function extremesOf(points: readonly Point[], columnSpan: number) {
  const columns: { low: Point; high: Point }[] = []
  let index = 0
  // It runs over years of entries with no compiler, where locals and an index are much quicker than an iterator.
  for (let point = points[0]; point;) {
    const until = (Math.floor(point.at / columnSpan) + 1) * columnSpan
    const column = { low: point, high: point }
    let least = point.value
    let most = least
    for (point = points[++index]; point && point.at < until; point = points[++index]) {
      const { value } = point
      if (value > most) {
        most = value
        column.high = point
      } else if (value < least) {
        least = value
        column.low = point
      }
    }
    columns.push(column)
  }
  return columns
}

const SHAPES = {
  below: (r: number) => `m${-r} ${-r}h${2 * r}l${-r} ${2 * r}z`,
  above: (r: number) => `m${-r} ${r}h${2 * r}l${-r} ${-2 * r}z`,
  words: (r: number) => `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
}

/** Places a chart in a box, as SVG paths. It knows nothing of what draws them, so screen and printout share it. */
export function plot(data: ChartData, { width, height, inset }: Box) {
  const { points, from, to, range, barSpacing } = data
  const apart = points.filter(point => point.offScale)
  const lane = inset * 1.75
  const top = inset + (apart.some(({ offScale }) => offScale === 'above') ? lane : 0)
  const floor = height - inset - (apart.some(({ offScale }) => offScale !== 'above') ? lane : 0)
  const heightOf = heightOn(data)
  const perUnit = (width - 2 * inset) / (to - from)

  const xOf = (at: number) => (to > from ? inset + (at - from) * perUnit : width / 2)
  const yOf = (value: number) => floor - heightOf(value) * (floor - top)
  const laneOf = (point: Point) => (point.offScale === 'above' ? inset : height - inset)
  const spotOf = (point: Point) => ({ x: xOf(point.at), y: point.offScale ? laneOf(point) : yOf(point.value) })
  const place = (point: Point) => {
    const { x, y } = spotOf(point)
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
  }

  function trace(all: readonly Point[]) {
    const exact = all === points && apart.length === 0 ? all : all.filter(point => !point.offScale)
    const room = width / DOT_WIDTH
    const joined = (index: number) => all[index - 1] && !all[index - 1]?.offScale && !all[index]?.afterGap
    // A line through thousands of points is a scribble. It then follows the peaks, over a band that reaches the dips.
    if (exact.length > room * MOST_POINTS_PER_DOT) {
      const columns = extremesOf(exact, DOT_WIDTH / perUnit)
      const peaks = columns.map(column => column.high)
      const line = `M${[...peaks, ...exact.slice(-1)].map(place).join('L')}`
      const dips = columns.map(column => place(column.low)).reverse()
      return { peaks, line, band: `${line}L${dips.join('L')}z`, dots: exact.slice(-1).map(spotOf) }
    }
    const steps = all.map((point, index) => (point.offScale ? '' : `${joined(index) ? 'L' : 'M'}${place(point)}`))
    const lone = all.filter((_, index) => steps[index]?.[0] === 'M' && steps[index + 1]?.[0] !== 'L')
    const dotted = exact.length > room ? [...lone, ...exact.slice(-1)] : exact
    return { peaks: exact, line: steps.join(''), band: '', dots: dotted.map(spotOf) }
  }

  const main = trace(points)
  const bars = barSpacing && {
    path: main.peaks.map(point => `M${place(point)}V${floor}`).join(''),
    width: main.band ? DOT_WIDTH / 2 : Math.max(1, Math.min(2 * inset, barSpacing * perUnit * 0.7)),
  }
  // A day logged as none has no bar to show for it.
  const zeros = () => ({ line: '', band: '', dots: main.peaks.filter(({ value }) => value === 0).map(spotOf) })
  const symbolsOf = (some: readonly Point[]) =>
    some.flatMap(point => (point.offScale ? `M${place(point)}${SHAPES[point.offScale](inset / 2.4)}` : []))
  const rangeTop = range?.high === undefined ? top : yOf(range.high)

  return {
    xOf,
    yOf,
    spotOf,
    crowded: main.band !== '',
    lines: [bars ? zeros() : main, ...(data.second ? [trace(data.second)] : [])],
    earlier: (data.earlier ?? []).map(each => ({ ...trace(each), symbols: symbolsOf(each) })),
    bars: bars || undefined,
    symbols: symbolsOf(apart),
    range: range && { y: rangeTop, height: (range.low ? yOf(range.low) : floor) - rangeTop },
    /** The index of the point nearest a place in the box. */
    nearest(x: number, y: number): number {
      const distances = points.map(spotOf).map(spot => Math.hypot(spot.x - x, bars ? 0 : spot.y - y))
      return distances.lastIndexOf(distances.reduce((least, distance) => Math.min(least, distance), Infinity))
    },
  }
}

/** Leaves out each place that lies within `gap` of the last one kept, so that lines never turn into stripes. */
export function thinned<T>(places: readonly T[], xOf: (at: T) => number, gap: number): T[] {
  const kept: T[] = []
  for (const at of places) {
    const last = kept.at(-1)
    if (last === undefined || xOf(at) - xOf(last) >= gap) {
      kept.push(at)
    }
  }
  return kept
}
