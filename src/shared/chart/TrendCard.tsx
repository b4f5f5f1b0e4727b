import type { ComponentProps } from 'react'
import { t } from '@/shared/i18n'
import { Note, RecordCard, Text, type Action } from '@/shared/ui'
import { TrendLine } from './TrendLine'

/** How many of the newest records a trend line shows. */
export const TREND_LENGTH = 10

interface TrendCardProps extends ComponentProps<typeof TrendLine> {
  testID: string
  name: string
  latest: { reading: string; when: string } | undefined
  /** The card keeps its height meanwhile, so that the list holds still. */
  loading: boolean
  onPress: Action
}

/** The latest value of a symptom, a measure or a test, beside its trend. */
export function TrendCard({ name, latest, loading, series, hue, ...card }: TrendCardProps) {
  return (
    <RecordCard {...card} trailing={<TrendLine series={series} hue={hue} />}>
      <Text variant='strong'>{name}</Text>
      {(latest ?? loading) && (
        <Text variant='heading' color={hue}>
          {latest?.reading ?? ' '}
        </Text>
      )}
      <Note>{latest?.when ?? (loading ? ' ' : t('chart.noEntriesYet'))}</Note>
    </RecordCard>
  )
}
