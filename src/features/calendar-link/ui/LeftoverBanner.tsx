import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { Banner, Button, useDialogs } from '@/shared/ui'
import { linksInState } from '../model/linkState'
import { storeLink } from '../model/storeLink'
import { useCalendarWrites } from './useCalendarWrites'
import { useCalendarFact } from './useLinkState'

/** Events whose record is gone, for as long as they may be in the calendar. */
export function LeftoverBanner() {
  const records = useRecords()
  const { confirm } = useDialogs()
  const { remove } = useCalendarWrites()
  const links = useCalendarFact(services => linksInState(services, 'deleted', 'leftover'))
  const ids = links.map(({ id }) => id)
  const failed = links.some(({ kindKey }) => !kindKey)

  const handleForget = async () => {
    const question = { title: t('calendar.forgetTitle'), message: t('calendar.forgetMessage') }
    if (await confirm({ ...question, yes: t('calendar.forget') })) {
      await records.change(change => ids.forEach(id => storeLink(change, id, undefined)))
    }
  }

  return ids.length > 0 ? (
    <Banner
      urgent
      title={t('calendar.leftoverTitle')}
      message={t(failed ? 'calendar.leftoverMessage' : 'calendar.deletedMessage')}
    >
      <Button label={t(failed ? 'common.retry' : 'calendar.remove')} onPress={() => remove(ids)} />
      {failed && <Button look='plain' label={t('calendar.removedMyself')} onPress={handleForget} />}
    </Banner>
  ) : null
}
