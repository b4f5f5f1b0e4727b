import { createContext } from 'react'
import { createStore, useStore } from 'zustand'
import { isUnreadable, reminderSettings } from '@/entities/reminder'
import type { NotificationAnswer } from '@/shared/device'
import { t } from '@/shared/i18n'
import { createQueue, useProvided } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'
import { actOn, type LogDoses } from './answers'
import type { Occasion } from './occasions'
import { fillWindow } from './window'
import { notificationOf, type Topic } from './topic'
import { PLAN_KINDS } from './wanted'

export const TEST_SECONDS = 5

interface NotifierState {
  /** Why reminders that are on may not ring as they should. */
  trouble?: 'denied' | 'inexact' | 'failed'
  /** Absent until they have been worked out. */
  coming?: Occasion[]
  /** When the reminders that are set run out, if the plan goes on after that. */
  endsAt?: number
  /** What a notification has asked the app to show. */
  toShow?: Topic
}

function whenOpened({ status }: Records) {
  return new Promise<void>(resolve => {
    const check = () => status.getState().opened && resolve()
    status.subscribe(check)
    check()
  })
}

/** Keeps the app's own notifications equal to the plan, and acts on their answers. It needs no screen. */
export function createNotifier(services: Services, logDoses: LogDoses) {
  const { records, device } = services
  const { notifications, clock } = device
  const store = createStore<NotifierState>(() => ({}))
  const inTurn = createQueue()
  /** How the pending notifications were last set. */
  let setAs: 'off' | 'exact' | 'inexact' | 'denied' | undefined

  async function bringInLine() {
    if (isUnreadable(records, PLAN_KINDS)) {
      return
    }
    if (records.single(reminderSettings).notifies) {
      const { allowed, exact } = await notifications.access()
      const timing = exact ? 'exact' : 'inexact'
      const access = allowed ? timing : 'denied'
      const filled = await fillWindow(services, { allowed, afresh: setAs !== access })
      store.setState({ ...filled, trouble: access === 'exact' ? undefined : access })
      setAs = access
    } else if (setAs !== 'off') {
      await notifications.cancelAll()
      store.setState({ coming: undefined, endsAt: undefined, trouble: undefined })
      setAs = 'off'
    }
  }

  /** Never rejects. */
  const refresh = () => inTurn(bringInLine).catch(() => store.setState({ trouble: 'failed' }))

  async function onAnswer(answer: NotificationAnswer) {
    const toShow = await inTurn(() => actOn(services, answer, logDoses)).catch(() => undefined)
    if (toShow) {
      store.setState({ toShow })
    }
    await refresh()
  }

  inTurn(() => whenOpened(records))
  notifications.listen({ onAnswer, onWake: refresh })

  return {
    store,
    refresh,
    /** It goes the way of a real one, and late enough for the user to lock the phone first. */
    sendTest() {
      const wording = {
        topic: { kind: 'test' },
        title: t('reminders.testTitle'),
        body: t('reminders.testBody'),
      } as const
      return notifications.schedule([notificationOf('test', clock.now() + TEST_SECONDS * 1000, wording)])
    },
  }
}

export const NotifierContext = createContext<ReturnType<typeof createNotifier> | undefined>(undefined)

export function useNotifier() {
  return useProvided(NotifierContext)
}

export function useNotifierState<T>(pick: (state: NotifierState) => T): T {
  return useStore(useNotifier().store, pick)
}
