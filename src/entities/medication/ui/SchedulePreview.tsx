import { useToday } from '@/shared/device'
import { Card, Text } from '@/shared/ui'
import type { Regimen } from '../model/medication'
import { nextDoseDay, rhythmOf } from '../model/schedule'
import { describeSchedule } from '../model/words'
import { MonthView } from './MonthView'

/** Says a schedule back as it stands on a day, in a sentence and on a month. */
export function SchedulePreview({ regimen, on }: { regimen: Regimen; on?: string }) {
  const today = useToday()
  const opening = on ?? nextDoseDay(regimen, today) ?? today
  return (
    <Card accent testID='schedule-preview'>
      <Text variant='strong'>{describeSchedule(regimen, on ?? today)}</Text>
      {rhythmOf(regimen) && <MonthView key={opening.slice(0, 7)} regimen={regimen} opening={opening} />}
    </Card>
  )
}
