import { useEffect, useState } from 'react'
import { appLock, useLockIsOn } from '@/entities/app-lock'
import { allowCardWhileLocked, turnLock, useLockState } from '@/features/lock-app'
import { useDevice, watchForeground } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useServices, useSingle } from '@/shared/records'
import { Banner, HeroCard, Note, Page, SwitchRow } from '@/shared/ui'

function usePhoneHasLock(): boolean {
  const { lock } = useDevice()
  const [available, setAvailable] = useState(true)
  useEffect(() => {
    const check = () => lock.isAvailable().then(setAvailable, () => undefined)
    check()
    return watchForeground(check)
  }, [lock])
  return available
}

export function AppLockScreen() {
  const services = useServices()
  const lockState = useLockState()
  const phoneHasLock = usePhoneHasLock()
  const on = useLockIsOn()
  const { showsCard } = useSingle(appLock)

  return (
    <Page>
      <HeroCard icon='lock' title={t('lock.heroTitle')} subtitle={t('lock.heroMessage')} />
      {!phoneHasLock && <Banner title={t('lock.noScreenLock')} message={t('lock.noScreenLockMessage')} />}
      <SwitchRow
        label={t('lock.switch')}
        hint={t('lock.switchHint')}
        value={on}
        onChange={next => turnLock(services, lockState, next)}
      />
      {on && (
        <SwitchRow
          label={t('lock.cardSwitch')}
          hint={t('lock.cardSwitchHint')}
          value={showsCard}
          onChange={next => allowCardWhileLocked(services.records, next)}
        />
      )}
      <Note>{t('lock.limits')}</Note>
    </Page>
  )
}
