import { t } from '@/shared/i18n'
import { formatNumber, joinParts } from '@/shared/lib'
import { formatAmount } from './amount'
import type { Prescription } from './prescription'

/** The limits that the user copied from the label, in sentences. Empty when there are none. */
export function describeLimits({ hoursApart, mostDoses, mostAmount }: Prescription['limits'] = {}): string {
  return joinParts(
    [
      hoursApart !== undefined &&
        t('medications.limitApart', { count: hoursApart === 1 ? 1 : 2, hours: formatNumber(hoursApart) }),
      mostDoses !== undefined && t('medications.limitDoses', { count: mostDoses }),
      mostAmount && t('medications.limitAmount', { amount: formatAmount(mostAmount) }),
    ],
    ' ',
  )
}
