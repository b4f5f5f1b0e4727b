import { feverThresholdOf, type CarePlan } from '@/entities/care-plan'
import {
  convert,
  formatReading,
  isRecentFever,
  reachedAs,
  type Measurement,
  type Reading,
  type useTemperatures,
} from '@/entities/measurement'
import { stampOf } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { DAY, dayOf, formatStamp, joinParts } from '@/shared/lib'

export type Temperatures = NonNullable<ReturnType<typeof useTemperatures>>

export function describeTime({ unsaved }: Temperatures, reading: Measurement, now: number): string {
  return joinParts([formatStamp(stampOf(reading), dayOf(now)), reading === unsaved && t('team.unsaved')])
}

/** The day's highest, when it is above the reading that is shown. */
export function describePeak(temperatures: Temperatures, shown: Measurement, now: number): string | undefined {
  const { peak } = temperatures
  return peak && now - Date.parse(peak.recordedAt) <= DAY && convert(peak, shown.unit).value > shown.value
    ? t('team.peak', { reading: formatReading(peak), when: describeTime(temperatures, peak, now) })
    : undefined
}

function asCompared(entered: Reading, compared: Reading): string {
  return entered.unit === compared.unit
    ? formatReading(entered)
    : t('team.inBothUnits', { entered: formatReading(entered), converted: formatReading(compared) })
}

/** For the latest reading of the last 24 hours that calls for the team. It shows the figures that were compared. */
export function feverWarning(temperatures: Temperatures, plan: CarePlan, now: number) {
  const threshold = feverThresholdOf(plan)
  const fever = temperatures.recent.findLast(each => isRecentFever(each, threshold, now))
  const compared = fever && reachedAs(fever, threshold)
  if (!fever || !compared) {
    return undefined
  }
  const reading = asCompared(fever, compared.reading)
  const when = describeTime(temperatures, fever, now)
  return {
    // The CDC gives its threshold in both units.
    title: plan.feverThreshold
      ? t('team.fever.team', { reading, threshold: asCompared(threshold, compared.threshold) })
      : t('team.fever.cdc', { reading, threshold: formatReading(compared.threshold) }),
    message: joinParts(
      [
        fever === temperatures.unsaved ? t('team.notSaved') : t('team.logged', { when }),
        describePeak(temperatures, fever, now),
      ],
      '\n',
    ),
  }
}
