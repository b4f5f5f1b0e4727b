import { useState, type ComponentProps } from 'react'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { Card, Note, Stack, Stepper, Text, Touchable, useAnnouncement } from '@/shared/ui'
import { ChartKey } from './ChartKey'
import { LineChart } from './LineChart'
import type { Described } from './source'

interface ChartExplorerProps extends ComponentProps<typeof LineChart> {
  describe(index: number): Described | undefined
  /** Given when a point is a record. */
  onOpen?(index: number): void
}

/** A chart with one point picked out, by a tap on it or by stepping. */
export function ChartExplorer({ describe, onOpen, ...chart }: ChartExplorerProps) {
  const [pickedAt, pick] = useState<number>()
  const last = chart.data.points.length - 1
  const index = Math.min(pickedAt ?? last, last)
  const { day, time, reading, notes } = describe(index) ?? {}
  const when = day && (time ? t('dates.dayAtTime', { day: formatDay(day), time }) : formatDay(day))
  useAnnouncement(pickedAt === undefined ? undefined : joinParts([reading, when], ', '))

  const words = (
    <>
      <Text variant='strong' centered>
        {reading}
      </Text>
      <Note centered>{when}</Note>
    </>
  )

  return (
    <Card>
      <LineChart {...chart} selected={index} onSelect={pick} />
      <Stepper
        previous={t('chart.previousEntry')}
        next={t('chart.nextEntry')}
        atStart={index === 0}
        atEnd={index === last}
        onStep={by => pick(index + by)}
      >
        {onOpen ? (
          <Touchable testID='picked-entry' accessibilityHint={t('chart.opensEntry')} onPress={() => onOpen(index)}>
            {words}
          </Touchable>
        ) : (
          <Stack gap='xs' testID='picked-entry'>
            {words}
          </Stack>
        )}
      </Stepper>
      <Note centered>{notes}</Note>
      <ChartKey data={chart.data} />
    </Card>
  )
}
