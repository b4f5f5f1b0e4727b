import * as z from 'zod'
import { LANGUAGES } from '@/shared/i18n'
import { stored } from '@/shared/lib'
import { defineSingle } from '@/shared/records'

export const settings = defineSingle({
  key: 'settings',
  label: 'shell.settingsRecords',
  scope: 'device',
  version: 1,
  schema: z.object({
    id: z.literal('settings'),
    disclaimerAccepted: z.boolean(),
    /** Without it, the app follows the phone. */
    language: z.enum(LANGUAGES).optional(),
    guidesLastRefreshed: stored.instant.optional(),
    /** How much guide text is enlarged, on top of the system's size. */
    readerScale: z.number().min(1).max(3).optional(),
    calendarId: stored.text(500).optional(),
    calendarDetails: z.boolean().optional(),
  }),
  initial: { id: 'settings', disclaimerAccepted: false },
})
