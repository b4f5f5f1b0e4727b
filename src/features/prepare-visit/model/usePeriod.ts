import { useState } from 'react'
import { lastVisitBefore, visits } from '@/entities/visit'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, lastDays } from '@/shared/lib'
import { useAll } from '@/shared/records'

/** The days that the sheet covers, and the props of the fields that choose them. It never ends in the future. */
export function usePeriod(doctorId: string | undefined) {
  const today = useToday()
  const last = lastVisitBefore(useAll(visits), today, doctorId)?.day
  const [period, setPeriod] = useState(last ? 'sinceLast' : '30')
  const [wanted, setWanted] = useState(() => lastDays(30, today))
  const upToToday = (day: string) => (day > today ? today : day)
  const chosen = { from: upToToday(wanted.from), to: upToToday(wanted.to) }

  const periods = [
    ...(last
      ? [
          {
            value: 'sinceLast',
            label: t('printouts.sinceLastVisit', { day: formatDay(last) }),
            range: { from: last, to: today },
          },
        ]
      : []),
    ...[7, 30, 90].map(days => ({
      value: String(days),
      label: t('printouts.lastDays', { days }),
      range: lastDays(days, today),
    })),
    { value: 'chosen', label: t('printouts.chooseDates'), range: chosen },
  ]

  return {
    range: periods.find(({ value }) => value === period)?.range ?? chosen,
    fields: {
      label: t('printouts.period'),
      options: periods.map(({ value, label }) => ({ value, label })),
      value: period,
      onChange: setPeriod,
      dates: period === 'chosen' ? chosen : undefined,
      onDates: setWanted,
      error: wanted.to > today ? t('printouts.endsToday') : undefined,
    },
  }
}
