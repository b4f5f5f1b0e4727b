import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineSingle, type Records, type Services } from '@/shared/records'

const schema = z.object({
  id: z.literal('reminders'),
  /** Whether the app rings. Absent until that has been offered. */
  notifies: z.boolean().optional(),
  details: z.boolean(),
  /** Minutes after which an unanswered dose rings once more. */
  repeatAfter: z.int().min(1).max(120).optional(),
  forAppointments: z.boolean(),
  forRefills: z.boolean(),
  checkInAt: stored.time.optional(),
  /** The zone by whose clock doses ring. Kept only while some do. */
  doseZone: z.string().optional(),
  /** The zone in which the user chose to stay on that clock. */
  keptIn: z.string().optional(),
})

export type ReminderSettings = z.infer<typeof schema>

export const reminderSettings = defineSingle<ReminderSettings>({
  key: 'reminderSettings',
  label: 'reminders.settingsRecords',
  scope: 'device',
  version: 2,
  schema,
  initial: { id: 'reminders', details: false, forAppointments: true, forRefills: true },
})

export function saveReminderSettings(records: Records, fields: Partial<ReminderSettings>) {
  return records.change(change => change.patchSingle(reminderSettings, fields))
}

/** After a journey this is still the home zone, until the user moves the reminders. */
export function doseZoneOf({ records, device }: Services): string {
  return records.single(reminderSettings).doseZone ?? device.clock.timeZone()
}
