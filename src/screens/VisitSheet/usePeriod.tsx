import { useState } from 'react'
import { pastVisits, visits } from '@/entities/visit'
import { useToday } from '@/shared/device'
import { formatDay, lastDays, type DayRange } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { Columns, DayField, PickerField } from '@/shared/ui'

const CHOSEN = 'Choose dates'

/** The days that the sheet covers, and the fields that change them. */
export function usePeriod(doctorId: string) {
  const today = useToday()
  const last = pastVisits(useAll(visits)).find(visit => visit.doctorId === doctorId && visit.day < today)
  const sinceLast = last && `Since the last visit, ${formatDay(last.day)}`
  const [period, setPeriod] = useState(sinceLast ?? 'Last 30 days')
  const [chosen, setChosen] = useState(() => lastDays(30, today))

  const periods: Record<string, DayRange> = {
    ...(last && sinceLast ? { [sinceLast]: { from: last.day, to: today } } : {}),
    ...Object.fromEntries([7, 30, 90].map(days => [`Last ${days} days`, lastDays(days, today)])),
    [CHOSEN]: chosen,
  }
  const options = Object.keys(periods).map(label => ({ value: label, label }))

  return {
    range: periods[period] ?? chosen,
    fields: (
      <>
        <PickerField label='Period' options={options} value={period} onChange={setPeriod} />
        {period === CHOSEN && (
          <Columns>
            <DayField
              label='From'
              value={chosen.from}
              onChange={from => setChosen({ from, to: chosen.to < from ? from : chosen.to })}
            />
            <DayField
              label='To'
              value={chosen.to}
              onChange={to => setChosen({ from: chosen.from > to ? to : chosen.from, to })}
            />
          </Columns>
        )}
      </>
    ),
  }
}
