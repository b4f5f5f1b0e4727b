import { formatNumber, numbersFrom } from '@/shared/lib'

export interface Scale {
  /** The values at which the y-axis is labelled, lowest first and evenly spaced. The first and last are its ends. */
  scale: readonly number[]
  log?: boolean
  tickLabel?(value: number): string
}

const MOST_STEPS = 4
const MOST_LOG_STEPS = 5

/** Beyond this, the smallest value could not be told from zero on an even scale. */
const LOG_FROM_RATIO = 50

const rounded = (value: number) => Number(value.toPrecision(12))
const leastOf = (values: readonly number[]) => values.reduce((a, b) => Math.min(a, b), values[0] ?? 0)
const mostOf = (values: readonly number[]) => values.reduce((a, b) => Math.max(a, b), values[0] ?? 0)

/** Round labels that take in every value. `leastStep` keeps a small wobble from filling the chart. */
export function evenScale(values: readonly number[], leastStep = 0): Scale {
  const [low, high] = [leastOf(values), mostOf(values)]
  const rough = Math.max((high - low) / MOST_STEPS, leastStep || high / 20) || 1
  const power = 10 ** Math.floor(Math.log10(rough))
  const step = power * ([1, 2, 5].find(size => rounded(size * power) >= rounded(rough)) ?? 10)
  const first = Math.max(0, Math.ceil(rounded(low / step)) - 1)
  const last = Math.max(first + 2, Math.ceil(rounded(high / step)))
  return { scale: numbersFrom(first, last).map(index => rounded(index * step)) }
}

/** Powers of ten where the values lie too far apart for an even scale. A real zero gets a line of its own below them. */
export function fittingScale(values: readonly number[]): Scale {
  const positive = values.filter(value => value > 0)
  const [low, high] = [leastOf(positive), mostOf(positive)]
  if (!(high / low >= LOG_FROM_RATIO)) {
    return evenScale(values)
  }
  const first = Math.floor(rounded(Math.log10(low)))
  const powers = Math.ceil(rounded(Math.log10(high))) - first
  const stride = powers > MOST_LOG_STEPS + 1 ? Math.ceil(powers / MOST_LOG_STEPS) : 1
  const ticks = numbersFrom(0, Math.ceil(powers / stride)).map(index => Number(`1e${first + index * stride}`))
  return { log: true, scale: positive.length < values.length ? [0, ...ticks] : ticks }
}

/** Gives how far up the scale a value lies, from 0 to 1. */
export function heightOn({ scale, log }: Scale): (value: number) => number {
  const [low = 0, next = 1] = scale
  const high = scale.at(-1) ?? 1
  if (!log) {
    return value => (value - low) / (high - low)
  }
  const [base, skipped] = low > 0 ? [low, 0] : [next, 1 / (scale.length - 1)]
  return value => (value > 0 ? skipped + ((1 - skipped) * Math.log(value / base)) / Math.log(high / base) : 0)
}

/** Never in powers, which is how JavaScript writes very small numbers. */
export function plainFigure(value: number): string {
  const [digits = '', power] = String(value).split('e-')
  return formatNumber(value, power ? Number(power) + digits.replace(/^\d\.?/, '').length : undefined)
}

export function ticksOf({ scale, tickLabel = plainFigure }: Scale) {
  return scale.map(value => ({ value, label: tickLabel(value) }))
}
