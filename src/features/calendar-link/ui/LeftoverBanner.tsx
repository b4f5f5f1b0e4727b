import { calendarLinks, isLeftover } from '@/entities/calendar-event'
import { useAll } from '@/shared/records'
import { Banner, Button } from '@/shared/ui'
import { useCalendarWrites } from './useCalendarWrites'

export function LeftoverBanner() {
  const { remove } = useCalendarWrites()
  const ids = useAll(calendarLinks)
    .filter(isLeftover)
    .map(({ id }) => id)

  return ids.length > 0 ? (
    <Banner
      urgent
      title='Some events are still in your calendar'
      message='Fernway could not remove them. Check its calendar permission in your phone’s settings.'
    >
      <Button label='Retry' onPress={() => remove(ids)} />
    </Banner>
  ) : null
}
