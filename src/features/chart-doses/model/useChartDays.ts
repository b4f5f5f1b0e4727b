import { useState } from 'react'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, weekdayOf, type DayRange } from '@/shared/lib'

const MOST_DAYS = 28
const PRESETS = ['week', 'threeDays', 'weekend'] as const

/** The days that a dose chart covers, and the props of the fields that choose them. It never starts in the past. */
export function useChartDays() {
  const today = useToday()
  const [period, setPeriod] = useState<(typeof PRESETS)[number] | 'chosen'>('week')
  const [chosen, setChosen] = useState({ from: today, to: addDays(today, 6) })
  const sunday = addDays(today, 7 - weekdayOf(today))
  const wanted: DayRange = {
    week: { from: today, to: addDays(today, 6) },
    threeDays: { from: today, to: addDays(today, 2) },
    weekend: { from: addDays(sunday, -1), to: sunday },
    chosen,
  }[period]

  const from = wanted.from < today ? today : wanted.from
  const limit = addDays(from, MOST_DAYS - 1)
  const [, to = from] = [from, wanted.to, limit].sort()
  const error =
    (wanted.from < today && t('doseChart.notPast')) ||
    (wanted.to > limit && t('doseChart.tooLong', { days: MOST_DAYS }))

  return {
    range: { from, to },
    fields: {
      label: t('doseChart.days'),
      options: [
        ...PRESETS.map(value => ({ value, label: t(`doseChart.period.${value}`) })),
        { value: 'chosen' as const, label: t('printouts.chooseDates') },
      ],
      value: period,
      onChange: setPeriod,
      dates: period === 'chosen' ? { from, to } : undefined,
      onDates: setChosen,
      error: error || undefined,
    },
  }
}
