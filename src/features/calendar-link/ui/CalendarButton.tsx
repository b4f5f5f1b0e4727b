import type { FormControls } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { Button, Detail, Stack } from '@/shared/ui'
import { inDialogTurn } from './inDialogTurn'
import { useCalendarWrites } from './useCalendarWrites'
import { useLinkState } from './useLinkState'

interface CalendarButtonProps {
  id: string
  /** Left out on a page whose record is already saved. */
  form?: FormControls<unknown>
  /** Runs once the sheet has closed, since it may have added times to the record. */
  onDone?(): void
  /** Awaited before the phone's settings open, where a change of permission may end the app. */
  beforeLeaving?(): unknown
}

/** Add to calendar: validate, get permission, save the record, write the events. */
export function CalendarButton({ id, form, onDone, beforeLeaving }: CalendarButtonProps) {
  const records = useRecords()
  const { gainAccess, add, remove } = useCalendarWrites()
  const state = useLinkState(id)
  const inCalendar = state === 'current' || state === 'outdated'

  const handleAdd = async () => {
    const valid = !form || (await form.check())
    const calendars = valid ? await gainAccess({ stillRings: inCalendar, beforeLeaving }) : []
    if (calendars.length > 0 && (!form || (await form.store()))) {
      await add([id], calendars).finally(onDone)
    }
  }

  return (
    <Stack gap='sm'>
      <Button
        label={t('calendar.add')}
        icon='calendar'
        look='outlined'
        onPress={() => inDialogTurn(records, handleAdd)}
      />
      {state === 'current' && (
        <Detail icon='check-circle' color='brand'>
          {t('calendar.inCalendarHint')}
        </Detail>
      )}
      {state === 'outdated' && (
        <Detail icon='alert-circle' color='warning'>
          {t('calendar.outOfDateHint')}
        </Detail>
      )}
      {inCalendar && <Button label={t('calendar.remove')} look='plain' onPress={() => remove([id])} />}
    </Stack>
  )
}
