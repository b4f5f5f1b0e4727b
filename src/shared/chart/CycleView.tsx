import { useMemo } from 'react'
import type { Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Card, EmptyState, Note, Stack, Text } from '@/shared/ui'
import { chartByCycle, type Cycle } from './byCycle'
import { ChartKey } from './ChartKey'
import { LineChart } from './LineChart'
import type { Series } from './series'

interface CycleViewProps {
  name: string
  hue: Hue
  series: Series
  cycles: readonly Cycle[]
}

/** The cycles over one another, and what was logged in each. */
export function CycleView({ name, hue, series, cycles }: CycleViewProps) {
  const view = useMemo(() => chartByCycle(series, cycles), [series, cycles])
  if (!view) {
    return (
      <Card>
        <EmptyState icon='repeat' title={t('chart.nothingInCourse')} />
      </Card>
    )
  }
  return (
    <Stack gap='sm'>
      <Card>
        <LineChart data={view.chart} hue={hue} label={t('chart.spokenByCycle', { name })} />
        <Note color='text'>{joinParts([view.legend, series.dailyMeaning], ' ')}</Note>
        <ChartKey data={view.chart} />
      </Card>
      {view.cycles.map(({ title, text }, index) => (
        <Card key={title} testID='cycle' bar={index === 0 ? hue : undefined}>
          <Stack gap='xs' accessible>
            <Text variant='strong'>{title}</Text>
            <Note variant='body'>{text}</Note>
          </Stack>
        </Card>
      ))}
      <Note>{t('chart.onlyLogged')}</Note>
    </Stack>
  )
}
