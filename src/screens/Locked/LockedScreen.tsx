import { useEffect, useState } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { appLock } from '@/entities/app-lock'
import { EmergencyCard } from '@/features/call-team'
import { useLockState } from '@/features/lock-app'
import { SPACE } from '@/shared/appearance'
import { t, useLanguage } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { Banner, Button, EmptyState, IconButton, Page, Row, Stack, Text } from '@/shared/ui'
import { TeamNumbers } from './TeamNumbers'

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

function CardPage({ onClose }: { onClose(): void }) {
  return (
    <Page>
      <Row gap='xs'>
        <IconButton icon='chevron-left' label={t('common.back')} color='text' onPress={onClose} />
        <Text role='heading' variant='heading'>
          {t('team.emergencyCard')}
        </Text>
      </Row>
      <EmergencyCard />
    </Page>
  )
}

/** The system's prompt waits for a tap, so that it never stands between someone unwell and their team's number. */
export function LockedScreen() {
  useLanguage()
  const { confirmOwner } = useLockState()
  const [refused, setRefused] = useState(false)
  const [cardOpen, setCardOpen] = useState(false)
  const { showsCard } = useSingle(appLock)

  useNoKeyboard()
  useBackButton(() => setCardOpen(false))

  const handleUnlock = async () => {
    setRefused(false)
    setRefused(!(await confirmOwner(t('lock.promptUnlock')).catch(() => false)))
  }

  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      {cardOpen ? (
        <CardPage onClose={() => setCardOpen(false)} />
      ) : (
        <Page>
          <EmptyState icon='lock' title={t('lock.lockedTitle')} message={t('lock.lockedMessage')}>
            <Stack style={styles.wide}>
              {refused && <Banner urgent title={t('lock.stillLocked')} message={t('lock.stillLockedMessage')} />}
              <Button icon='unlock' label={t('lock.unlock')} onPress={handleUnlock} />
            </Stack>
          </EmptyState>
          <Stack gap='sm'>
            <TeamNumbers />
            {showsCard && (
              <Button
                look='outlined'
                icon='credit-card'
                label={t('team.emergencyCard')}
                onPress={() => setCardOpen(true)}
              />
            )}
          </Stack>
        </Page>
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 }, wide: { alignSelf: 'stretch', marginHorizontal: -SPACE.sm } })
