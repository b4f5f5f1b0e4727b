import { createContext } from 'react'
import { AppState, type AppStateStatus } from 'react-native'
import { createStore } from 'zustand'
import type { Device } from '@/shared/device'
import { t } from '@/shared/i18n'
import { MINUTE, useProvided } from '@/shared/lib'

interface State {
  locked: boolean
  /** Set while the app is not in front. */
  leftAt?: number
}

/** Follows whether the app would be locked. That matters only while the lock is on. */
export function createLockState({ lock, clock }: Pick<Device, 'lock' | 'clock'>) {
  const store = createStore<State>(() => ({ locked: true }))

  function follow(appState: AppStateStatus) {
    const now = clock.now()
    store.setState(({ locked, leftAt = now }) =>
      appState === 'active'
        ? // A clock that was set back must not shorten the time away.
          { locked: locked || now < leftAt || now - leftAt >= MINUTE, leftAt: undefined }
        : { leftAt },
    )
  }

  function open() {
    // The system's own prompt takes the app out of front, and the time spent on it is not time away.
    store.setState(({ leftAt }) => ({ locked: false, leftAt: leftAt && clock.now() }))
  }

  async function confirmOwner(prompt: string): Promise<boolean> {
    // A phone whose screen lock was taken off can confirm nobody, and must not lock its owner out.
    const confirmed = !(await lock.isAvailable()) || (await lock.confirm({ prompt, cancel: t('common.cancel') }))
    if (confirmed) {
      open()
    }
    return confirmed
  }

  function watchAbsence() {
    const subscription = AppState.addEventListener('change', follow)
    return () => subscription.remove()
  }

  return { store, confirmOwner, watchAbsence }
}

export type LockState = ReturnType<typeof createLockState>

export const LockStateContext = createContext<LockState | undefined>(undefined)

export function useLockState(): LockState {
  return useProvided(LockStateContext)
}
