import { StyleSheet, View } from 'react-native'
import { CORNER, SIZE, usePalette, type Hue, type Tone } from '@/shared/appearance'
import { Icon, type IconName } from './Icon'

interface DiscProps {
  icon: IconName
  size?: number
  hue?: Hue | Tone
  filled?: boolean
}

export function Disc({ icon, size = SIZE.disc, hue = 'brand', filled }: DiscProps) {
  const backgroundColor = usePalette()[filled ? hue : (`${hue}Tint` as const)]
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={filled ? 'onFill' : hue} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
})
