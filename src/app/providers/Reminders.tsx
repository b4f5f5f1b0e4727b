import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { inDialogTurn, useCalendarOffers, useLocalTimeOffer } from '@/features/calendar-link'
import { NotifierContext, useNotificationOffer, useOpenTopics } from '@/features/notify'
import type { Services } from '@/shared/records'
import { useLayers, useToast } from '@/shared/ui'
import { createReconciler } from '../reminders/reconcile'
import { watchForReasons } from '../reminders/watchForReasons'

/** Made before anything is drawn, since a notification's action may start the app without a screen. */
export function createReminders(services: Services) {
  const { notifier, reconcile } = createReconciler(services)

  function Reconciler() {
    const { store: overlays } = useLayers()
    const toast = useToast()
    const offers = [useLocalTimeOffer(), useCalendarOffers(), useNotificationOffer()]
    useOpenTopics()

    const makeOffers = useEffectEvent(() =>
      inDialogTurn(services.records, async () => {
        for (const offer of offers) {
          await offer().catch(toast.fail)
        }
      }),
    )

    useEffect(() => {
      let offersDue = false
      // An offer waits until the sheet or dialog in front has been answered.
      const offerWhenClear = () => {
        if (offersDue && overlays.getState().layers.length === 0) {
          offersDue = false
          makeOffers()
        }
      }
      const stops = [
        overlays.subscribe(() => offersDue && setTimeout(offerWhenClear)),
        watchForReasons(services, async afterAbsence => {
          await reconcile(afterAbsence)
          offersDue = true
          offerWhenClear()
        }),
      ]
      return () => stops.forEach(stop => stop())
    }, [overlays])

    return null
  }

  return function Reminders({ children }: { children: ReactNode }) {
    return (
      <NotifierContext value={notifier}>
        {children}
        <Reconciler />
      </NotifierContext>
    )
  }
}
