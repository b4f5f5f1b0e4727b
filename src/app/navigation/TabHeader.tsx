import { StyleSheet } from 'react-native'
import { BackupReminder } from '@/features/back-up'
import { DamageNotice } from '@/features/report-damage'
import { CORNER, SPACE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, IconButton } from '@/shared/ui'
import { Header } from './Header'

const ROOM_FOR_WORDS = 345

export function TabHeader({ title }: { title: string }) {
  const router = useRouter()
  const { width, fontScale } = useTextRoom()
  const call = {
    icon: 'phone',
    label: t('shell.callTeam'),
    look: 'outlined',
    onPress: () => router.navigate('CallTeam'),
  } as const

  return (
    <>
      <Header title={title}>
        {width / fontScale >= ROOM_FOR_WORDS ? <Button {...call} style={styles.call} /> : <IconButton {...call} />}
        <IconButton
          icon='settings'
          label={t('shell.settings')}
          color='quiet'
          onPress={() => router.navigate('Settings')}
        />
      </Header>
      <DamageNotice />
      <BackupReminder />
    </>
  )
}

const styles = StyleSheet.create({
  call: { paddingHorizontal: SPACE.sm + SPACE.xs, borderRadius: CORNER.round },
})
