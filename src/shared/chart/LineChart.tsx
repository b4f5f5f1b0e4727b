import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg'
import { TYPE, TYPEFACE, usePalette } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { dayOf, formatDay } from '@/shared/lib'
import { Note, Row } from '@/shared/ui'
import { plot, type ChartData } from './geometry'

const INSET = 12
const LARGEST_LABEL_SCALE = 1.5

interface LineChartProps {
  data: ChartData
  /** The chart in words. */
  label: string
  height?: number
  /** Instants to mark with an upright line. */
  marks?: readonly number[]
  selected?: number
  onSelect?(index: number): void
}

export function LineChart({ data, label, height = 200, marks = [], selected = -1, onSelect }: LineChartProps) {
  const { brand, rule, quiet, warning, text } = usePalette()
  const [fullWidth, setFullWidth] = useState(0)
  const { fontScale, cramped } = useTextRoom()
  const fontSize = TYPE.caption.fontSize * Math.min(fontScale, LARGEST_LABEL_SCALE)
  const gutter = Math.ceil(fontSize * 0.6 * String(data.scale.at(-1)).length)
  const width = Math.max(fullWidth - gutter, 0)
  const { xOf, yOf, line, band, dots, nearest } = useMemo(
    () => plot(data, { width, height, inset: INSET }),
    [data, width, height],
  )
  const chosen = data.points[selected]
  const dates = [...new Set([data.from, data.to].map(time => formatDay(dayOf(time))))]
  const ends = cramped ? [dates.join(' to ')] : dates

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      onLayout={event => setFullWidth(event.nativeEvent.layout.width || fullWidth)}
    >
      <View style={{ height }}>
        {width > 0 && (
          <Svg width={fullWidth} height={height} viewBox={`${-gutter} 0 ${fullWidth} ${height}`}>
            {data.scale.map(value => (
              <Line key={value} x1={INSET / 2} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={rule} />
            ))}
            {data.scale.map(value => (
              <SvgText
                key={value}
                y={yOf(value) + fontSize / 3}
                textAnchor='end'
                fontFamily={TYPEFACE}
                fontSize={fontSize}
                fill={quiet}
              >
                {value}
              </SvgText>
            ))}
            {[...new Set(marks.map(time => Math.round(xOf(time))))].map(x => (
              <Line key={x} testID='chart-mark' x1={x} x2={x} y2={height} stroke={warning} strokeDasharray='4 3' />
            ))}
            {band ? <Polygon points={band} fill={brand} fillOpacity={0.25} /> : null}
            <Polyline points={line} fill='none' stroke={brand} strokeWidth={2} strokeLinejoin='round' />
            {dots.map(({ x, y }, index) => (
              <Circle key={index} testID='chart-point' cx={x} cy={y} r={4} fill={brand} />
            ))}
            {chosen && (
              <Circle cx={xOf(chosen.time)} cy={yOf(chosen.value)} r={9} fill='none' stroke={text} strokeWidth={2} />
            )}
          </Svg>
        )}
        {onSelect && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onSelect(nearest(nativeEvent.locationX - gutter, nativeEvent.locationY))
            }
          />
        )}
      </View>
      <Row wrap style={{ paddingLeft: gutter, justifyContent: ends.length > 1 ? 'space-between' : 'center' }}>
        {ends.map(date => (
          <Note key={date} variant='caption'>
            {date}
          </Note>
        ))}
      </Row>
      <Note centered>
        {width > 0 && band && 'The line follows the highest entries. The shading reaches the lowest.'}
      </Note>
    </View>
  )
}
