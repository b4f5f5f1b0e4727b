export interface Point {
  time: number
  value: number
}

/** The values at which the y-axis is labelled, lowest first. The first and last are its ends. */
export type Scale = readonly number[]

export interface ChartData {
  /** In time order. */
  points: readonly Point[]
  scale: Scale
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
function extremesOf(points: readonly Point[], columnOf: (time: number) => number) {
  const columns: { index: number; low: Point; high: Point }[] = []
  let column: (typeof columns)[number] | undefined
  for (const point of points) {
    const index = columnOf(point.time)
    if (column?.index !== index) {
      column = { index, low: point, high: point }
      columns.push(column)
    } else if (point.value > column.high.value) {
      column.high = point
    } else if (point.value < column.low.value) {
      column.low = point
    }
  }
  return columns
}

/** Places points in a box. It knows nothing of what draws them, so the screen and the printout share it. */
export function plot({ points, scale, from, to }: ChartData, { width, height, inset }: Box) {
  const low = scale[0] ?? 0
  const high = scale.at(-1) ?? 1
  const xOf = (time: number) => (to > from ? inset + ((time - from) / (to - from)) * (width - 2 * inset) : width / 2)
  const yOf = (value: number) => height - inset - ((value - low) / (high - low)) * (height - 2 * inset)
  const spotOf = ({ time, value }: Point) => ({ x: xOf(time), y: yOf(value) })
  const through = (some: readonly Point[]) =>
    some.map(({ time, value }) => `${xOf(time).toFixed(1)},${yOf(value).toFixed(1)}`).join(' ')

  // A line through thousands of points is a scribble. It then follows the peaks, over a band that reaches the dips.
  const room = width / DOT_WIDTH
  const crowded = points.length > room * MOST_POINTS_PER_DOT
  const columns = crowded ? extremesOf(points, time => Math.floor(xOf(time) / DOT_WIDTH)) : undefined
  const line = through(columns?.map(column => column.high) ?? points)

  return {
    xOf,
    yOf,
    line,
    band: columns && `${line} ${through(columns.map(column => column.low).reverse())}`,
    dots: (points.length > room ? points.slice(-1) : points).map(spotOf),
    /** The index of the point nearest a place in the box. */
    nearest(x: number, y: number): number {
      const distances = points.map(({ time, value }) => Math.hypot(xOf(time) - x, yOf(value) - y))
      return distances.lastIndexOf(distances.reduce((least, distance) => Math.min(least, distance), Infinity))
    },
  }
}

const STEPS = [1, 2, 5, 10, 20, 50, 100]
const MOST_STEPS = 4

/** Round labels that take in every value. */
export function scaleAround(points: readonly Point[]): Scale {
  const low = points.reduce((least, { value }) => Math.min(least, value), points[0]?.value ?? 0) - 0.1
  const high = points.reduce((most, { value }) => Math.max(most, value), low) + 0.1
  const step = STEPS.find(size => (high - low) / size <= MOST_STEPS) ?? 200
  const first = Math.floor(low / step)
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) => (first + index) * step)
}
