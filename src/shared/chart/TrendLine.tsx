import { View } from 'react-native'
import Svg, { Circle, Line, Polyline } from 'react-native-svg'
import { usePalette } from '@/shared/appearance'
import { plot, type Point, type Scale } from './geometry'

const BOX = { width: 96, height: 52, inset: 4 }
const FLOOR = BOX.height - BOX.inset

export function TrendLine({ points, scale }: { points: readonly Point[]; scale: Scale }) {
  const { brand, rule } = usePalette()
  const { line, dots } = plot({ points, scale, from: points[0]?.time ?? 0, to: points.at(-1)?.time ?? 0 }, BOX)
  const last = dots.at(-1)
  return last ? (
    <View aria-hidden testID='trend-line'>
      <Svg width={BOX.width} height={BOX.height}>
        <Line x2={BOX.width} y1={FLOOR} y2={FLOOR} stroke={rule} />
        <Polyline points={line} fill='none' stroke={brand} strokeWidth={2} strokeLinejoin='round' />
        <Circle cx={last.x} cy={last.y} r={3} fill={brand} />
      </Svg>
    </View>
  ) : null
}
