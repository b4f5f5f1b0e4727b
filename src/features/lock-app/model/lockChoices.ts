import { appLock } from '@/entities/app-lock'
import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'
import type { LockState } from './lockState'

/** Either way the owner confirms it: to prove that they can get back in, or that it is they who take the lock off. */
export async function turnLock({ records, device }: Services, lockState: LockState, on: boolean) {
  if (on && !(await device.lock.isAvailable())) {
    throw new ExplainedError(t('lock.needsScreenLock'))
  }
  if (!(await lockState.confirmOwner(t(on ? 'lock.promptOn' : 'lock.promptOff')))) {
    throw new ExplainedError(t('lock.notChanged'))
  }
  await records.change(change => change.patchSingle(appLock, { on }))
}

export function allowCardWhileLocked(records: Records, showsCard: boolean) {
  return records.change(change => change.patchSingle(appLock, { on: true, showsCard }))
}
