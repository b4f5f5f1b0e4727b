import { fold, numbersFrom, sortBy } from '@/shared/lib'

const EXAMPLE = 'Enter the days with doses, such as 1-14 or 1, 8, 15.'

/** Reads days as a prescription gives them: "1-14", "days 2 and 3", "D1, D8, D15", "1 to 5". */
export function readCycleDays(typed: string, length: number): { value: number[] } | { problem: string } {
  const parts = fold(typed)
    .replace(/\b(days?|d)(?![a-z])/g, ' ')
    .replace(/\s*(-|[‐-―−]|to|through|thru)\s*/g, '-')
    .split(/[\s,;&+]+|and/)
    .filter(Boolean)
  const spans = parts.map(part => /^(\d+)(?:-(\d+))?$/.exec(part))
  const days = new Set<number>()

  for (const span of spans) {
    const first = Number(span?.[1])
    const last = Number(span?.[2] ?? first)
    if (!span || last < first) {
      return { problem: EXAMPLE }
    }
    if (first < 1 || last > length) {
      return { problem: `A ${length}-day cycle has no day ${first < 1 ? first : last}. Use days 1 to ${length}.` }
    }
    numbersFrom(first, last).forEach(day => days.add(day))
  }
  return days.size > 0 ? { value: sortBy([...days], Number) } : { problem: EXAMPLE }
}

/** Days in a row become one span: ["1–14"], or ["1", "8", "15"]. */
export function writeCycleDays(days: readonly number[]): string[] {
  const lasts = days.filter(day => !days.includes(day + 1))
  return days
    .filter(day => !days.includes(day - 1))
    .map((first, index) => (lasts[index] === first ? String(first) : `${first}–${lasts[index]}`))
}
