import type { FormControls } from '@/shared/forms'
import { Button, Detail, Stack } from '@/shared/ui'
import { useCalendarWrites } from './useCalendarWrites'
import { useLinkState } from './useLinkState'

interface CalendarButtonProps {
  id: string
  form?: FormControls<unknown>
  /** Runs once the sheet has closed, since it may have added times to the record. */
  onDone?(): void
}

/** Add to calendar on a form: validate, get permission, save the record, write the events. */
export function CalendarButton({ id, form, onDone }: CalendarButtonProps) {
  const { gainAccess, add, remove } = useCalendarWrites()
  const state = useLinkState(id)

  const handleAdd = async () => {
    const calendars = !form || (await form.check()) ? await gainAccess() : []
    if (calendars.length > 0 && (!form || (await form.store()))) {
      await add([id], calendars).finally(onDone)
    }
  }

  return (
    <Stack gap='sm'>
      <Button label='Add to calendar' icon='calendar' look='outlined' onPress={handleAdd} />
      {state === 'current' && (
        <Detail icon='check-circle' color='brand'>
          In your calendar. Adding it again updates it.
        </Detail>
      )}
      {state === 'outdated' && (
        <Detail icon='alert-circle' color='warning'>
          The calendar is out of date. Add it again to update it.
        </Detail>
      )}
      {state !== 'none' && <Button label='Remove from calendar' look='plain' onPress={() => remove([id])} />}
    </Stack>
  )
}
