import { useLatest } from '@/shared/entries'
import { measurements } from './measurement'
import { usualUnit, type Measure, type Unit } from './units'

/** The unit of the latest reading, or else the region's. */
export function useLastUnit(measure: Measure): Unit {
  return useLatest(measurements, { parentIds: [measure], newest: 1 })?.[0]?.unit ?? usualUnit(measure)
}
