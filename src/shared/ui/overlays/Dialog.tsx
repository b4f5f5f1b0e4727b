import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Backdrop } from './Backdrop'

interface DialogProps {
  title: string
  message?: string
  children: ReactNode
}

export function Dialog({ title, message, children }: DialogProps) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <>
      <Backdrop />
      <ScrollView style={{ marginTop: top, marginBottom: bottom }} contentContainerStyle={styles.center}>
        <Stack style={styles.box}>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          <Stack gap='sm'>{children}</Stack>
        </Stack>
      </ScrollView>
    </>
  )
}

const useStyles = themedStyles(palette => ({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md },
  box: { width: '100%', maxWidth: 400, padding: SPACE.lg, borderRadius: CORNER.sheet, backgroundColor: palette.card },
}))
