import { useEffect, useState } from 'react'
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { CORNER, themedStyles } from '@/shared/appearance'
import { useDevice } from '@/shared/device'
import { Icon } from '@/shared/ui'

interface PhotoProps {
  path: string
  /** Shows all of it, in place of filling the frame. */
  whole?: boolean
  style: StyleProp<ViewStyle>
}

export function Photo({ path, whole, style }: PhotoProps) {
  const styles = useStyles()
  const { photos } = useDevice()
  const [uri, setUri] = useState<string>()

  useEffect(() => {
    photos.locate(path).then(setUri, () => setUri(undefined))
  }, [photos, path])

  return (
    <View aria-hidden style={[styles.frame, !whole && styles.tinted, style]}>
      {uri ? (
        <Image
          testID='photo'
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name='image' color='quiet' />
      )}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  tinted: { borderRadius: CORNER.control, backgroundColor: palette.brandTint },
}))
