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

const COLUMN_WIDTH = 3
const DOT_WIDTH = 6

/** The first and last points, and the lowest and highest of each column, so that thinning hides no peak. */
function thin(points: readonly Point[], columnOf: (time: number) => number): Point[] {
  const kept = new Set(points.slice(0, 1))
  let column: { index: number; low: Point; high: Point } | undefined
  const keepExtremes = ({ low, high }: { low: Point; high: Point }) =>
    low.time <= high.time ? kept.add(low).add(high) : kept.add(high).add(low)

  for (const point of points) {
    const index = columnOf(point.time)
    if (column?.index !== index) {
      if (column) {
        keepExtremes(column)
      }
      column = { index, low: point, high: point }
    } else if (point.value > column.high.value) {
      column.high = point
    } else if (point.value < column.low.value) {
      column.low = point
    }
  }
  return column ? [...keepExtremes(column).add(points.at(-1) ?? column.high)] : []
}

/** Places points in a box. It knows nothing of what draws them, so the screen and the printout share it. */
export function plot({ points, scale, from, to }: ChartData, { width, height, inset }: Box) {
  const low = scale[0] ?? 0
  const high = scale.at(-1) ?? 1
  const xOf = (time: number) => (to > from ? inset + ((time - from) / (to - from)) * (width - 2 * inset) : width / 2)
  const yOf = (value: number) => height - inset - ((value - low) / (high - low)) * (height - 2 * inset)
  const crowded = points.length > width / COLUMN_WIDTH
  const shown = crowded ? thin(points, time => Math.floor(xOf(time) / COLUMN_WIDTH)) : points
  const spots = shown.map(({ time, value }) => ({ x: xOf(time), y: yOf(value) }))

  return {
    xOf,
    yOf,
    line: spots.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    dots: points.length > width / DOT_WIDTH ? spots.slice(-1) : spots,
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
