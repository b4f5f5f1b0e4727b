import { useState } from 'react'
import { formatInstant, joinParts } from '@/shared/lib'
import { Card, Note, Stepper, Text, Touchable, useAnnouncement } from '@/shared/ui'
import type { ChartData } from './geometry'
import { LineChart } from './LineChart'

export interface Charted {
  id: string
  recordedAt: string
  notes?: string
}

interface ChartExplorerProps<T> {
  /** One for each point. */
  entries: readonly T[]
  data: ChartData
  label: string
  marks?: readonly number[]
  describe(entry: T): string
  onOpen(entry: T): void
}

/** A chart with one entry picked out, by a tap on its point or by stepping. */
export function ChartExplorer<T extends Charted>({ entries, describe, onOpen, ...chart }: ChartExplorerProps<T>) {
  const [pickedId, setPickedId] = useState<string>()
  const pickedAt = pickedId ? entries.findIndex(({ id }) => id === pickedId) : -1
  const index = pickedAt < 0 ? entries.length - 1 : pickedAt
  const entry = entries[index]
  const pick = (at: number) => setPickedId(entries[at]?.id)
  useAnnouncement(entry && pickedId && joinParts([describe(entry), formatInstant(entry.recordedAt)], ', '))

  return (
    <Card>
      <LineChart {...chart} selected={index} onSelect={pick} />
      {entry && (
        <Stepper
          previous='Previous entry'
          next='Next entry'
          atStart={index === 0}
          atEnd={index === entries.length - 1}
          onStep={by => pick(index + by)}
        >
          <Touchable testID='picked-entry' accessibilityHint='Opens the entry' onPress={() => onOpen(entry)}>
            <Text variant='strong' centered>
              {describe(entry)}
            </Text>
            <Note centered>{formatInstant(entry.recordedAt)}</Note>
          </Touchable>
        </Stepper>
      )}
      <Note centered>{entry?.notes}</Note>
    </Card>
  )
}
