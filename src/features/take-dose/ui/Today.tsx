import { doseMarks, isInUse, rhythmOf, type DoseRow, type Medication } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf, formatDay } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { Note, Section } from '@/shared/ui'
import { dosesToShow } from '../model/today'
import { DoseCard } from './DoseCard'
import { UnscheduledCard } from './UnscheduledCard'

export function Today({ medications }: { medications: readonly Medication[] }) {
  const now = useNow()
  const today = dayOf(now)
  const yesterday = addDays(today, -1)
  // One that stopped today may still have last night's dose.
  const recent = medications.filter(({ stopDate }) => !stopDate || stopDate >= today)
  const scheduled = recent.filter(medication => rhythmOf(medication))
  const unscheduled = recent.filter(medication => !rhythmOf(medication) && isInUse(medication, today))
  const marks = useLog(doseMarks, { parentIds: scheduled.map(({ id }) => id), from: yesterday, to: today })
  if (!marks) {
    return null
  }

  const doses = dosesToShow(scheduled, marks, now)
  const cards = (rows: DoseRow[]) => rows.map(row => <DoseCard key={row.id} row={row} now={now} current />)

  return (
    <>
      {doses.lastNight.length > 0 && (
        <Section title='Last night' aside={formatDay(yesterday, 'weekday')}>
          {cards(doses.lastNight)}
        </Section>
      )}
      {recent.some(({ stopDate }) => stopDate !== today) && (
        <Section title='Today' aside={formatDay(today, 'weekday')}>
          {doses.today.length > 0 ? cards(doses.today) : <Note variant='body'>No doses are scheduled today.</Note>}
          {unscheduled.map(medication => (
            <UnscheduledCard key={medication.id} medication={medication} now={now} />
          ))}
        </Section>
      )}
    </>
  )
}
