import { View } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'
import { usePalette, type Hue } from '@/shared/appearance'
import { plot, type ChartData } from './geometry'

const BOX = { width: 88, height: 48, inset: 6 }
const FLOOR = BOX.height - 1

export function TrendLine({ series, hue }: { series: Omit<ChartData, 'from' | 'to'>; hue: Hue }) {
  const { [hue]: ink, rule } = usePalette()
  const { points } = series
  const { lines, symbols, spotOf } = plot({ ...series, from: points[0]?.at ?? 0, to: points.at(-1)?.at ?? 0 }, BOX)
  const last = points.at(-1)
  return last ? (
    <View aria-hidden testID='trend-line'>
      <Svg width={BOX.width} height={BOX.height}>
        <Line x2={BOX.width} y1={FLOOR} y2={FLOOR} stroke={rule} />
        <Path
          d={[...lines.map(({ line }) => line), ...symbols].join('')}
          fill='none'
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin='round'
        />
        {!last.offScale && <Circle cx={spotOf(last).x} cy={spotOf(last).y} r={3} fill={ink} />}
      </Svg>
    </View>
  ) : null
}
