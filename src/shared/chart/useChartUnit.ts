import { useState } from 'react'
import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind, useRecord, useRecords } from '@/shared/records'

/** The unit last chosen for the chart of a measure or a test. */
export const chartUnits = defineKind({
  key: 'chartUnits',
  label: 'chart.unitRecords',
  scope: 'device',
  version: 2,
  schema: z.object({ id: stored.id, unit: z.string().max(100) }),
})

/** The remembered unit while it is among the given ones, and otherwise `usual`. */
export function useChartUnit<Unit extends string>(id: string, units: readonly Unit[], usual: Unit) {
  const records = useRecords()
  const remembered = useRecord(chartUnits, id)?.unit
  const [chosen = remembered, setChosen] = useState<string>()

  function choose(unit: Unit) {
    setChosen(unit)
    // The chart changes even when the choice cannot be kept.
    records.change(change => change.put(chartUnits, { id, unit })).catch(() => undefined)
  }

  return [units.find(unit => unit === chosen) ?? usual, choose] as const
}
