import { CalendarChoiceRow, LeftoverBanner } from '@/features/calendar-link'

export function ReminderRows() {
  return (
    <>
      <LeftoverBanner />
      <CalendarChoiceRow />
    </>
  )
}
