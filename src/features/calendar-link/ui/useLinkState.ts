import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { watchKinds } from '@/entities/reminder'
import { watchClock } from '@/shared/device'
import { useServices, type Services } from '@/shared/records'
import { CALENDAR_SOURCES, linkState } from '../model/linkState'

/** Plain data about the calendar, kept current. The component draws again only when the answer differs. */
export function useCalendarFact<T>(read: (services: Services) => T): T {
  const services = useServices()
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [watchKinds(services.records, CALENDAR_SOURCES, onChange), watchClock(onChange)]
      return () => stops.forEach(stop => stop())
    },
    [services],
  )
  const text = useSyncExternalStore(subscribe, () => JSON.stringify({ fact: read(services) }))
  return useMemo(() => (JSON.parse(text) as { fact: T }).fact, [text])
}

export function useLinkState(id: string) {
  return useCalendarFact(services => linkState(services, id))
}
