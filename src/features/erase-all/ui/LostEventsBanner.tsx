import { useEffect, useState } from 'react'
import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Banner, Button } from '@/shared/ui'

/** Stays until the user says that the events are gone, since the app has lost the means to tell. */
export function LostEventsBanner() {
  const { storage } = useDevice()
  const [shown, setShown] = useState(false)

  useEffect(() => {
    storage.hasFlag('events-remain').then(setShown, () => undefined)
  }, [storage])

  const handleDone = () => storage.setFlag('events-remain', false).then(() => setShown(false))

  return shown ? (
    <Banner urgent icon='calendar' title={t('erase.eventsTitle')} message={t('erase.eventsMessage')}>
      <Button look='outlined' tone='warning' label={t('erase.eventsChecked')} onPress={handleDone} />
    </Banner>
  ) : null
}
