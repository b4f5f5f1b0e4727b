import { useEffect, useState } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useLockState } from '@/features/lock-app'
import { t, useLanguage } from '@/shared/i18n'
import { Banner, Button, EmptyState, Page } from '@/shared/ui'

/** Android's Back would otherwise close the hidden screens, one of which may hold a form. */
function useBackButton(onBack: () => void) {
  useEffect(() => {
    const handleBack = () => {
      onBack()
      return true
    }
    return Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBack).remove : undefined
  }, [onBack])
}

/** A hidden field may have the focus, or take it as its form opens. */
function useNoKeyboard() {
  useEffect(() => {
    Keyboard.dismiss()
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss)
    return () => subscription.remove()
  }, [])
}

/** The system's prompt waits for a tap, so that it never stands between someone unwell and their team's number. */
export function LockedScreen() {
  useLanguage()
  const { confirmOwner } = useLockState()
  const [refused, setRefused] = useState(false)

  useNoKeyboard()
  useBackButton(() => undefined)

  const handleUnlock = async () => {
    setRefused(false)
    setRefused(!(await confirmOwner(t('lock.promptUnlock')).catch(() => false)))
  }

  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <Page>
        <EmptyState icon='lock' title={t('lock.lockedTitle')} message={t('lock.lockedMessage')} />
        {refused && <Banner urgent title={t('lock.stillLocked')} message={t('lock.stillLockedMessage')} />}
        <Button icon='unlock' label={t('lock.unlock')} onPress={handleUnlock} />
      </Page>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
