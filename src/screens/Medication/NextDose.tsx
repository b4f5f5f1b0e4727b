import { doseLog, doseRows, formatAmount, nextDoseDay, type Plan } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, capitalised, formatNearDay, formatTime, joinParts } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { Fact } from '@/shared/ui'

/** The first dose, from today on, that has not been logged. */
export function NextDose({ plan, today }: { plan: Plan; today: string }) {
  const logs = useLog(doseLog, { parentIds: [plan.id], from: today, to: today })
  const range = { from: today, to: nextDoseDay(plan, addDays(today, 1)) ?? today }
  const next = logs && doseRows(plan, logs, range).find(({ logged }) => !logged)
  if (!next) {
    return null
  }
  const day = capitalised(formatNearDay(next.day, today))
  const when = next.slot?.time ? t('dates.dayAtTime', { day, time: formatTime(next.slot.time) }) : day
  return <Fact label={t('medications.nextDose')}>{joinParts([when, formatAmount(next.amount)])}</Fact>
}
