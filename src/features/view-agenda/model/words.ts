import { appointmentName } from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import type { AgendaItem } from './agenda'

function nameOf(item: AgendaItem): string | false {
  switch (item.type) {
    case 'booking':
      return !item.booking.session.cancelled && appointmentName(item.booking.appointment)
    case 'treatment':
      return t('appointments.treatmentDay')
    case 'followUp':
      return t('appointments.followUpDue')
  }
}

/** A day's colour and dots, in words. */
export function describeDay(day: string, items: readonly AgendaItem[]): string {
  return joinParts([formatDay(day, 'long'), ...new Set(items.map(nameOf))], ', ')
}
