import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/shared/appearance'
import type { IconName } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Picture } from './Picture'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  /** What to do next. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Stack style={styles.box}>
      <Picture icon={icon} />
      <Stack gap='sm' style={styles.words}>
        <Text role='heading' variant='heading' centered>
          {title}
        </Text>
        <Note variant='body' centered>
          {message}
        </Note>
      </Stack>
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
  },
  words: { alignSelf: 'stretch' },
})
