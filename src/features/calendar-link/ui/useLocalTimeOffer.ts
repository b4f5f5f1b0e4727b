import { reminderSettings, saveReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { dayOf, formatNumber, HOUR, joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { linksInState } from '../model/linkState'
import { describeHomeTime, journeyOf, type Journey } from '../model/travel'
import { useCalendarWrites } from './useCalendarWrites'

const inHours = (span: number) => Math.round((span / HOUR) * 100) / 100

/** What a move to local time would do to each medication, a line each. */
function describeGaps({ gaps }: Journey): string {
  const lines = gaps.map(({ name, gap, usual, alreadyPast, ringsAgain }) => {
    const [hours, count] = [formatNumber(inHours(gap)), inHours(gap)]
    const between = gap > 0 && t('calendar.gap', { name, hours, count, usual: formatNumber(inHours(usual)) })
    return joinParts(
      [between, alreadyPast && t('calendar.alreadyPast', { name }), ringsAgain && t('calendar.ringsAgain', { name })],
      ' ',
    )
  })
  return joinParts(lines.length > 0 ? [t('calendar.gapsIntro'), ...lines] : [], '\n')
}

export function useLocalTimeOffer() {
  const services = useServices()
  const { records } = services
  const { confirm } = useDialogs()
  const toast = useToast()
  const { update } = useCalendarWrites()

  const keepHomeTime = ({ here }: Journey) => saveReminderSettings(records, { keptIn: here })

  async function moveToLocalTime({ here }: Journey) {
    await saveReminderSettings(records, { doseZone: here, keptIn: undefined })
    if (records.single(reminderSettings).notifies) {
      toast.show(t('calendar.moved'))
    }
    const ids = linksInState(services, 'outdated').flatMap(({ id, written }) => (written?.timeZone === here ? [] : id))
    if (ids.length > 0) {
      await update(ids)
    }
  }

  /** Asks once in each new zone, unless the user wants to choose again. */
  return async function offerLocalTime({ again = false } = {}) {
    const journey = journeyOf(services)
    if (journey && (again || !journey.kept)) {
      const onHomeTime = describeHomeTime(journey.home, dayOf(services.device.clock.now()))
      const moves = await confirm({
        title: t('calendar.zoneChanged'),
        message: joinParts([onHomeTime, describeGaps(journey), t('calendar.askTeam')], '\n\n'),
        yes: t('calendar.useLocalTime'),
        no: t('calendar.keepHomeTime'),
      })
      await (moves ? moveToLocalTime(journey) : keepHomeTime(journey))
    }
  }
}
