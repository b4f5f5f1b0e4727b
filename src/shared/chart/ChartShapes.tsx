import { memo } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { usePalette, type Hue } from '@/shared/appearance'
import type { plot } from './geometry'

export const RANGE_OPACITY = 0.18

interface ChartShapesProps {
  plotted: ReturnType<typeof plot>
  hue: Hue
}

/** The lines, bars and dots of a chart. */
export const ChartShapes = memo(function ChartShapes({ plotted, hue }: ChartShapesProps) {
  const { [hue]: ink, outline } = usePalette()
  const { earlier, bars, lines, symbols } = plotted
  return (
    <G fill='none' strokeLinejoin='round'>
      {earlier.map((cycle, index) => (
        <G key={index} testID='earlier-cycle' stroke={outline}>
          <Path d={cycle.line + cycle.symbols.join('')} strokeWidth={1.25} />
          <Path d={cycle.dots.map(({ x, y }) => `M${x} ${y}h0.1`).join('')} strokeWidth={4} strokeLinecap='round' />
        </G>
      ))}
      {bars && <Path testID='chart-bars' d={bars.path} stroke={ink} strokeWidth={bars.width} />}
      {lines.map(({ band, line, dots }, index) => (
        <G key={index}>
          {band ? <Path d={band} fill={ink} fillOpacity={0.25} /> : null}
          <Path testID='chart-line' d={line} stroke={ink} strokeWidth={earlier.length > 0 ? 3.5 : 2} />
          {dots.map(({ x, y }, at) => (
            <Circle key={at} testID='chart-point' cx={x} cy={y} r={4} fill={ink} />
          ))}
        </G>
      ))}
      {symbols.map((symbol, index) => (
        <Path key={index} testID='chart-symbol' d={symbol} stroke={ink} strokeWidth={2} />
      ))}
    </G>
  )
})
