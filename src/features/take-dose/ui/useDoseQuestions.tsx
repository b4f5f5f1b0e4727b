import { formatAmount, type Amount, type DoseRow, type LoggedDose } from '@/entities/medication'
import { limitsPassed } from '@/entities/recent-use'
import { t } from '@/shared/i18n'
import {
  capitalised,
  dayOf,
  formatStamp,
  formatTime,
  joinParts,
  stampAt,
  stampDay,
  stampTime,
  type Stamp,
} from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs } from '@/shared/ui'
import { hoursLate } from '../model/takenTime'
import { dosesMeant } from '../model/whichDose'
import { WhichDoseSheet } from './WhichDoseSheet'

/** A whole group marked further ahead than this is questioned. */
const HOURS_EARLY = 4

/** What is asked in place of a guess. Each gives nothing when the user backs out. */
export function useDoseQuestions() {
  const services = useServices()
  const { ask, choose, confirm, present } = useDialogs()
  const today = () => dayOf(services.device.clock.now())

  return {
    async whichDose(row: DoseRow, taken: Stamp) {
      const meant = await dosesMeant(services.records, row, taken)
      return meant.every(each => each === row)
        ? row
        : present<DoseRow>(t('doses.whichDose'), close => (
            <WhichDoseSheet row={row} taken={taken} meant={meant} onClose={close} />
          ))
    },

    whichStamp(stamps: readonly Stamp[]): Promise<Stamp | undefined> {
      const [first, second] = stamps
      if (!first || !second) {
        return Promise.resolve(first)
      }
      const answers = stamps.map(stamp => {
        const twin = stamps.find(other => other !== stamp && stampDay(other) === stampDay(stamp))
        const side = twin && t(stamp.at < twin.at ? 'dates.beforeClockChange' : 'dates.afterClockChange')
        return { value: stamp, label: joinParts([capitalised(formatStamp(stamp, today())), side]) }
      })
      return ask({ title: t('dates.repeatedTitle', { time: formatTime(stampTime(first)) }) }, answers)
    },

    async howMuch({ upTo, ...least }: Amount) {
      if (!upTo) {
        return least
      }
      const ends = [least, { ...least, value: upTo }].map(value => ({ value, label: formatAmount(value) }))
      const other = { value: 'other', label: t('doses.anotherAmount') } as const
      return (await choose<Amount | 'other'>(t('doses.howMuch'), [...ends, other]))?.value
    },

    despiteBeingEarly(row: DoseRow) {
      const title = t('doses.earlyTitle', { time: formatTime(row.slot?.time ?? '00:00') })
      return hoursLate(row, stampAt(services.device.clock.now())) < -HOURS_EARLY
        ? confirm({ title, message: t('doses.earlyMessage'), yes: t('doses.takenNow') })
        : Promise.resolve(true)
    },

    /** True when the dose passes none of the user's limits, or the user logs it all the same. */
    async despiteLimits({ plan, id }: DoseRow, dose: LoggedDose) {
      const passed = await limitsPassed(services, plan, { ...dose, id })
      const lines = passed.map(({ limit, fact }) => joinParts([t('doses.youEntered', { limit }), fact], '\n'))
      const unsure = passed.every(({ kind }) => kind === 'unlikeUnits')
      return (
        passed.length === 0 ||
        confirm({
          title: t(unsure ? 'doses.checkLimit' : 'doses.pastLimit', { name: plan.medication.name }),
          message: joinParts([...lines, t('doses.logIfTaken')], '\n\n'),
          yes: t('doses.logAnyway'),
        })
      )
    },
  }
}
