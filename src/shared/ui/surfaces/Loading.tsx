import { ActivityIndicator, StyleSheet } from 'react-native'
import { SPACE, usePalette } from '@/shared/appearance'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'

export function Loading({ label }: { label: string }) {
  const { brand } = usePalette()
  return (
    <Stack style={styles.box}>
      <ActivityIndicator aria-label={label} size='large' color={brand} />
      <Note aria-hidden centered>
        {label}
      </Note>
    </Stack>
  )
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
})
