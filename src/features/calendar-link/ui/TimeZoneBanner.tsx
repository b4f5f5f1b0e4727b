import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { Banner, Button } from '@/shared/ui'
import { describeHomeTime, journeyOf } from '../model/travel'
import { inDialogTurn } from './inDialogTurn'
import { useLocalTimeOffer } from './useLocalTimeOffer'
import { useCalendarFact } from './useLinkState'

/** On show for as long as doses ring by another clock than the phone's. */
export function TimeZoneBanner() {
  const records = useRecords()
  const today = useToday()
  const offerLocalTime = useLocalTimeOffer()
  const home = useCalendarFact(services => journeyOf(services)?.home)

  return home ? (
    <Banner icon='globe' title={t('calendar.homeTime')} message={describeHomeTime(home, today)}>
      <Button
        look='outlined'
        label={t('calendar.chooseClock')}
        onPress={() => inDialogTurn(records, () => offerLocalTime({ again: true }))}
      />
    </Banner>
  ) : null
}
