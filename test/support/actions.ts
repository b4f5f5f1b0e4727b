import { subjectOf, writeEvents } from '@/features/calendar-link'
import { medicationRules, medicationValues, saveMedication } from '@/features/edit-medication'
import { medications } from '@/entities/medication'
import { readPersonal } from '@/features/back-up'
import { dayOf, isoOf, sortBy } from '@/shared/lib'
import { createTestDevice, openRecords } from './testDevice'

export async function start(device = createTestDevice()) {
  return { device, records: await openRecords(device) }
}

/** Fills in the medication form, over what it already holds, and saves it. */
export function enterMedication(services, id, typed) {
  const before = services.records.get(medications, id)
  const values = {
    ...medicationValues(before, dayOf(services.device.clock.now())),
    ...(before ? {} : { name: id, doseAmount: '10' }),
    ...typed,
  }
  return saveMedication(services, id, medicationRules({ values }).parse(values))
}

export function addToCalendar(services, id, placement = {}) {
  const startsAt = isoOf(services.device.clock.now())
  return writeEvents(services, subjectOf(services, id), {
    calendarId: 'personal',
    details: false,
    startsAt,
    ...placement,
  })
}

export const agendaOf = device => device.calendar.agenda(Date.parse('2028-06-01'))

/** Every personal record by kind, as plain data in id order. */
export async function personalData(records) {
  const holdings = await readPersonal(records)
  return JSON.parse(
    JSON.stringify(
      Object.fromEntries(holdings.map(({ kind, records: held }) => [kind.key, sortBy(held, ({ id }) => id)])),
    ),
  )
}
