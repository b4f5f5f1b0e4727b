import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Disclaimer } from '@/entities/settings'
import { DamageNotice } from '@/features/report-damage'
import { SIZE, SPACE } from '@/shared/appearance'
import { t, type LabelKey } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Disc, Row, Stack, Text, type Action, type IconName } from '@/shared/ui'
import { FernMark } from './FernMark'

const PROMISES: { icon: IconName; text: LabelKey }[] = [
  { icon: 'book-open', text: 'shell.promiseGuides' },
  { icon: 'edit-3', text: 'shell.promiseLog' },
  { icon: 'lock', text: 'shell.promisePrivacy' },
]

export function WelcomeScreen({ onAccept }: { onAccept: Action }) {
  const router = useRouter()
  return (
    <SafeAreaView style={styles.fill}>
      <DamageNotice />
      <ScrollView contentContainerStyle={styles.page}>
        <Stack style={styles.story}>
          <FernMark />
          <Text role='heading' variant='display' centered>
            {t('shell.welcome')}
          </Text>
          {PROMISES.map(({ icon, text }) => (
            <Row key={icon} gap='md'>
              <Disc icon={icon} size={40} />
              <Text>{t(text)}</Text>
            </Row>
          ))}
        </Stack>
        <Disclaimer />
        <Button label={t('shell.accept')} onPress={onAccept} />
        <Button look='plain' label={t('shell.restore')} onPress={() => router.navigate('Restore')} />
      </ScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.readable, gap: SPACE.md, padding: SPACE.lg },
  story: { flexGrow: 1, justifyContent: 'center' },
})
