import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'
import { FERN, usePalette } from '@/shared/appearance'
import { Icon, type IconName } from '../basics/Icon'

const FRONDS = [
  { transform: 'translate(-26 78) rotate(-28) scale(0.95)', opacity: 1 },
  { transform: 'translate(146 40) rotate(24) scale(0.8)', opacity: 0.55 },
]

/** An empty state's picture: a card with an icon, among fern fronds. */
export function Picture({ icon }: { icon: IconName }) {
  const { brand, brandTint, card, rule } = usePalette()
  return (
    <View aria-hidden>
      <Svg width={200} height={150}>
        <Circle cx={100} cy={72} r={68} fill={brandTint} />
        <Ellipse cx={100} cy={140} rx={72} ry={5} fill={rule} />
        {FRONDS.map(frond => (
          <G key={frond.transform} {...frond}>
            <Path d={FERN.stem} fill='none' stroke={brand} strokeWidth={FERN.stemWidth} strokeLinecap='round' />
            <Path d={FERN.leaves} fill={brand} />
          </G>
        ))}
        <Rect x={60} y={30} width={80} height={108} rx={12} fill={card} stroke={brand} strokeWidth={2} />
        <Path d='M78 104h44M78 118h28' stroke={rule} strokeWidth={6} strokeLinecap='round' />
      </Svg>
      <View style={{ position: 'absolute', top: 48, left: 80 }}>
        <Icon name={icon} size={40} />
      </View>
    </View>
  )
}
