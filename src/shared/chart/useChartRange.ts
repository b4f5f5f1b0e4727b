import { useMemo, useState } from 'react'
import { useToday } from '@/shared/device'
import { instantsOf, lastDays } from '@/shared/lib'

export const RANGES = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: Infinity, label: 'All' },
]

/** `from` is the range's first instant, or nothing for All. It has no end, so a clock set back hides no entry. */
export function useChartRange() {
  const today = useToday()
  const [days, setDays] = useState(30)
  const from = useMemo(() => (days === Infinity ? undefined : instantsOf(lastDays(days, today)).from), [days, today])
  return { days, setDays, from, today }
}
