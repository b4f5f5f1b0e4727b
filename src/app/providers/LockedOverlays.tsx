import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useLockIsOn } from '@/entities/app-lock'
import { createLockState, LockStateContext } from '@/features/lock-app'
import { LockCover, LockedScreen } from '@/screens/Locked'
import { useDevice } from '@/shared/device'
import { OverlayProvider } from '@/shared/ui'

/** The app with its sheets and dialogs, all of which the lock covers and none of which it unmounts. */
export function LockedOverlays({ children }: { children: ReactNode }) {
  const device = useDevice()
  const [lockState] = useState(() => createLockState(device))
  const on = useLockIsOn()
  const locked = useStore(lockState.store, state => on && state.locked)
  const away = useStore(lockState.store, state => on && state.leftAt !== undefined)

  useEffect(() => lockState.watchAbsence(), [lockState])

  useEffect(() => {
    device.lock.hideFromSwitcher(on).catch(() => undefined)
  }, [device, on])

  return (
    <LockStateContext value={lockState}>
      <OverlayProvider cover={locked ? <LockedScreen /> : away && <LockCover />}>{children}</OverlayProvider>
    </LockStateContext>
  )
}
