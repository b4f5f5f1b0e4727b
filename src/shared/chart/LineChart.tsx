import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg'
import { TYPE, TYPEFACE, usePalette, type Hue } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { currentLanguage, inLanguage, t, type Language } from '@/shared/i18n'
import { numbersFrom } from '@/shared/lib'
import { Note, Row } from '@/shared/ui'
import { ChartShapes, RANGE_OPACITY } from './ChartShapes'
import { plot, thinned, type ChartData } from './geometry'
import { ticksOf } from './scale'
import { endsOf } from './series'

const INSET = 12
const LARGEST_LABEL_SCALE = 1.5

interface LineChartProps {
  data: ChartData
  /** The chart in words. */
  label: string
  height?: number
  hue?: Hue
  /** Of a printout, when that is not the app's. */
  language?: Language
  /** Instants that get an upright line. */
  events?: readonly number[]
  selected?: number
  onSelect?(index: number): void
}

export function LineChart(props: LineChartProps) {
  // Bounds and words alone have no scale to give room to.
  const height = props.data.scale.length > 0 ? (props.height ?? 200) : 4 * INSET
  const { data, label, hue = 'brand', events = [], selected = -1, onSelect } = props
  const { rule, quiet, warning, text, slate } = usePalette()
  const [fullWidth, setFullWidth] = useState(0)
  const { fontScale, cramped } = useTextRoom()
  const fontSize = TYPE.caption.fontSize * Math.min(fontScale, LARGEST_LABEL_SCALE)
  const ticks = ticksOf(data)
  const gutter = Math.ceil(fontSize * 0.6 * Math.max(0, ...ticks.map(tick => tick.label.length)))
  const width = Math.max(fullWidth - gutter, 0)
  const plotted = useMemo(() => width > 0 && plot(data, { width, height, inset: INSET }), [data, width, height])
  const chosen = plotted && data.points[selected] && plotted.spotOf(data.points[selected])

  const cycleDays = plotted && data.earlier ? thinned(numbersFrom(1, data.to), plotted.xOf, fontSize * 2) : []
  const fullHeight = height + (data.earlier ? fontSize : 0)
  const { ends, remark } = inLanguage(props.language ?? currentLanguage(), () => {
    const [from = '', to] = data.earlier ? [t('chart.dayOfCycle')] : endsOf(data)
    return {
      ends: to && cramped ? [t('dates.range', { from, to })] : [from, ...(to ? [to] : [])],
      remark: plotted && plotted.crowded && t(plotted.bars ? 'chart.crowdedBars' : 'chart.crowded'),
    }
  })

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      onLayout={event => setFullWidth(event.nativeEvent.layout.width || fullWidth)}
    >
      <View style={{ height: fullHeight }}>
        {plotted && (
          <Svg width={fullWidth} height={fullHeight} viewBox={`${-gutter} 0 ${fullWidth} ${fullHeight}`}>
            {plotted.range && (
              <Rect
                testID='chart-range'
                x={INSET / 2}
                width={width}
                {...plotted.range}
                fill={slate}
                opacity={RANGE_OPACITY}
              />
            )}
            {data.scale.map(plotted.yOf).map(y => (
              <Line key={y} x1={INSET / 2} x2={width} y1={y} y2={y} stroke={rule} />
            ))}
            {data.scale.length === 0 && <Line x2={width} y1={height - INSET} y2={height - INSET} stroke={rule} />}
            <G fontFamily={TYPEFACE} fontSize={fontSize} fill={quiet}>
              {ticks.map(tick => (
                <SvgText key={tick.value} y={plotted.yOf(tick.value) + fontSize / 3} textAnchor='end'>
                  {tick.label}
                </SvgText>
              ))}
              {cycleDays.map(day => (
                <SvgText key={day} x={plotted.xOf(day)} y={fullHeight - 3} textAnchor='middle'>
                  {day}
                </SvgText>
              ))}
            </G>
            {events.map(plotted.xOf).map(x => (
              <Line key={x} testID='chart-event' x1={x} x2={x} y2={height} stroke={warning} strokeDasharray='4 3' />
            ))}
            <ChartShapes plotted={plotted} hue={hue} />
            {chosen && (
              <Circle
                cx={chosen.x}
                cy={chosen.y}
                r={plotted.bars ? 4 : 10}
                fill={plotted.bars ? text : 'none'}
                stroke={text}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
        {plotted && onSelect && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onSelect(plotted.nearest(nativeEvent.locationX - gutter, nativeEvent.locationY))
            }
          />
        )}
      </View>
      <Row wrap style={{ paddingLeft: gutter, justifyContent: ends.length > 1 ? 'space-between' : 'center' }}>
        {ends.map(end => (
          <Note key={end} variant='caption'>
            {end}
          </Note>
        ))}
      </Row>
      <Note centered>{remark}</Note>
    </View>
  )
}
