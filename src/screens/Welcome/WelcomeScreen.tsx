import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Disclaimer } from '@/entities/settings'
import { DamageNotice } from '@/features/report-damage'
import { SIZE, SPACE } from '@/shared/appearance'
import { useRouter } from '@/shared/routes'
import { Button, Disc, Row, Stack, Text, type Action, type IconName } from '@/shared/ui'
import { FernMark } from './FernMark'

const PROMISES: { icon: IconName; text: string }[] = [
  { icon: 'book-open', text: 'Read about your cancer, even offline.' },
  { icon: 'edit-3', text: 'Keep questions, medications and symptoms together.' },
  { icon: 'lock', text: 'No account. What you write stays on this phone.' },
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
            Welcome to Fernway
          </Text>
          {PROMISES.map(({ icon, text }) => (
            <Row key={icon} gap='md'>
              <Disc icon={icon} size={40} />
              <Text>{text}</Text>
            </Row>
          ))}
        </Stack>
        <Disclaimer />
        <Button label='I understand' onPress={onAccept} />
        <Button look='plain' label='Restore from a backup' onPress={() => router.navigate('Restore')} />
      </ScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.readable, gap: SPACE.md, padding: SPACE.lg },
  story: { flexGrow: 1, justifyContent: 'center' },
})
