import { useEffect } from 'react'
import { rootNavigation } from '@/shared/routes'
import { useNotifier } from '../model/notifier'
import type { Topic } from '../model/topic'

function show(topic: Topic) {
  switch (topic.kind) {
    case 'doses':
      return rootNavigation.navigate('DueDoses', { day: topic.day, time: topic.time, notLogged: topic.notLogged })
    case 'appointment':
      return rootNavigation.navigate('Appointment', { id: topic.id, sessionId: topic.sessionId })
    case 'refill':
      return rootNavigation.navigate('Medication', { id: topic.id })
    case 'checkIn':
      return rootNavigation.navigate('CheckIn')
    case 'last':
      return rootNavigation.navigate('Tabs', { screen: 'Medications' }, { pop: true })
    case 'test':
      return rootNavigation.navigate('Reminders')
  }
}

/** Opens what a notification was tapped for, also when that tap started the app. */
export function useOpenTopics() {
  const { store } = useNotifier()
  useEffect(() => {
    function showWhenReady() {
      const { toShow } = store.getState()
      if (toShow && rootNavigation.isReady()) {
        store.setState({ toShow: undefined })
        show(toShow)
      }
    }
    const stops = [store.subscribe(showWhenReady), rootNavigation.addListener('ready', showWhenReady)]
    showWhenReady()
    return () => stops.forEach(stop => stop())
  }, [store])
}
