import { reminderSettings, saveReminderSettings, type ReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { useRecords, useSingle } from '@/shared/records'
import { Card, PickerField, Section, Stack, SwitchRow, TimeField } from '@/shared/ui'
import { SNOOZE_MINUTES } from '../model/answers'

const REPEAT_MINUTES = [10, 20, 30, 60]
const USUAL_REPEAT = 30
const USUAL_CHECK_IN = '19:00'

export function NotificationOptions() {
  const records = useRecords()
  const { notifies, details, repeatAfter, forAppointments, forRefills, checkInAt } = useSingle(reminderSettings)
  const save = (fields: Partial<ReminderSettings>) => saveReminderSettings(records, fields)
  if (!notifies) {
    return null
  }

  return (
    <>
      <Section title={t('reminders.howTheyRing')}>
        <Card>
          <Stack>
            <SwitchRow
              label={t('reminders.details')}
              hint={t('reminders.detailsHint')}
              value={details}
              onChange={on => save({ details: on })}
            />
            <SwitchRow
              label={t('reminders.repeat')}
              hint={t('reminders.repeatHint', { minutes: SNOOZE_MINUTES })}
              value={repeatAfter !== undefined}
              onChange={on => save({ repeatAfter: on ? USUAL_REPEAT : undefined })}
            />
            {repeatAfter !== undefined && (
              <PickerField
                label={t('reminders.repeatAfter')}
                options={REPEAT_MINUTES.map(minutes => ({
                  value: minutes,
                  label: t('reminders.minutes', { minutes }),
                }))}
                value={repeatAfter}
                onChange={minutes => save({ repeatAfter: minutes })}
              />
            )}
          </Stack>
        </Card>
      </Section>
      <Section title={t('reminders.alsoFor')}>
        <Card>
          <Stack>
            <SwitchRow
              label={t('reminders.appointments')}
              hint={t('reminders.appointmentsHint')}
              value={forAppointments}
              onChange={on => save({ forAppointments: on })}
            />
            <SwitchRow
              label={t('reminders.refills')}
              hint={t('reminders.refillsHint')}
              value={forRefills}
              onChange={on => save({ forRefills: on })}
            />
            <SwitchRow
              label={t('reminders.checkIn')}
              hint={t('reminders.checkInHint')}
              value={checkInAt !== undefined}
              onChange={on => save({ checkInAt: on ? USUAL_CHECK_IN : undefined })}
            />
            {checkInAt !== undefined && (
              <TimeField
                label={t('reminders.checkInAt')}
                value={checkInAt}
                onChange={time => save({ checkInAt: time })}
              />
            )}
          </Stack>
        </Card>
      </Section>
    </>
  )
}
