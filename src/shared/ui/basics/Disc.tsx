import { StyleSheet, View } from 'react-native'
import { CORNER, SIZE, usePalette } from '@/shared/appearance'
import { Icon, type IconName } from './Icon'

interface DiscProps {
  icon: IconName
  size?: number
  filled?: boolean
}

export function Disc({ icon, size = SIZE.disc, filled }: DiscProps) {
  const { brand, brandTint } = usePalette()
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: filled ? brand : brandTint }]}>
      <Icon name={icon} size={size / 2} color={filled ? 'onFill' : 'brand'} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
})
