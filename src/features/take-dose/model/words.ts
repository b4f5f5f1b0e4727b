import { formatAmount, prescriptionOn, type DoseRow } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { formatBriefDay, formatNearDay, formatStampTime, formatTime, joinParts, stampDay } from '@/shared/lib'

/** "08:00", or "Dose 1 of 2" where there are no times. */
export function describeSlot({ slot }: DoseRow): string | undefined {
  const numbered = slot && slot.of > 1 ? t('doses.numbered', { number: slot.number, of: slot.of }) : undefined
  return slot?.time ? formatTime(slot.time) : numbered
}

/** "Yesterday at 20:00" */
export function describeDue(row: DoseRow, today: string): string {
  const day = formatNearDay(row.day, today)
  const time = row.slot?.time
  return time ? t('dates.dayAtTime', { day, time: formatTime(time) }) : joinParts([day, describeSlot(row)])
}

export function describeAnswer({ logged, day, plan }: DoseRow): string {
  if (!logged?.taken) {
    return t(logged ? 'doses.skipped' : 'doses.notMarked')
  }
  const how = plan.medication.atClinic ? 'given' : 'taken'
  const [takenOn, time] = [stampDay(logged.taken), formatStampTime(logged.taken)]
  return takenOn === day
    ? t(`doses.at.${how}`, { time })
    : t(`doses.onDay.${how}`, { time, day: formatBriefDay(takenOn, day) })
}

/** "How to take it" can count tablets, so it is left out beside a logged dose of another amount. */
export function instructionsOf({ plan, day, amount, planned, logged }: DoseRow): string | undefined {
  if (!planned) {
    return logged ? undefined : prescriptionOn(plan, day).instructions
  }
  return planned.amount.upTo || formatAmount(planned.amount) === formatAmount(amount) ? planned.instructions : undefined
}
