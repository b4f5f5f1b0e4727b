import { View } from 'react-native'
import { CORNER, themedStyles } from '@/shared/appearance'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'

/** `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const styles = useStyles()
  const percent = Math.round(share * 100)
  return (
    <Stack
      gap='xs'
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Note>{label}</Note>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  )
}

const useStyles = themedStyles(palette => ({
  track: { overflow: 'hidden', borderRadius: CORNER.tag, backgroundColor: palette.rule },
  done: { height: 6, backgroundColor: palette.brand },
}))
