import type { DoseRow } from '@/entities/medication'
import { addDays, dayOf, formatDay } from '@/shared/lib'
import { Note, Section } from '@/shared/ui'
import type { TodaysDoses } from '../model/useTodaysDoses'
import { DoseCard } from './DoseCard'
import { UnscheduledCard } from './UnscheduledCard'

export function Today({ now, lastNight, today, unscheduled, anyActive }: TodaysDoses) {
  const day = dayOf(now)
  const cards = (rows: DoseRow[]) => rows.map(row => <DoseCard key={row.id} row={row} now={now} current />)

  return (
    <>
      {lastNight.length > 0 && (
        <Section title='Last night' aside={formatDay(addDays(day, -1), 'long')}>
          {cards(lastNight)}
        </Section>
      )}
      {anyActive && (
        <Section title='Today' aside={formatDay(day, 'long')}>
          {today.length > 0 ? cards(today) : <Note variant='body'>No doses are scheduled today.</Note>}
          {unscheduled.map(medication => (
            <UnscheduledCard key={medication.id} medication={medication} now={now} />
          ))}
        </Section>
      )}
    </>
  )
}
