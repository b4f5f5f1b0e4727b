import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { FERN, usePalette } from '@/shared/appearance'

export function FernMark() {
  const { brand, brandTint } = usePalette()
  return (
    <View aria-hidden style={styles.mark}>
      <Svg width={128} height={128} viewBox='-12 -10 120 120'>
        <Circle cx={48} cy={50} r={60} fill={brandTint} />
        <Path d={FERN.stem} fill='none' stroke={brand} strokeWidth={FERN.stemWidth} strokeLinecap='round' />
        <Path d={FERN.leaves} fill={brand} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ mark: { alignSelf: 'center' } })
