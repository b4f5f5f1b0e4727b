import { useMemo } from 'react'
import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { Note, Row, Stack } from '@/shared/ui'
import { RANGE_OPACITY } from './ChartShapes'
import type { ChartData } from './geometry'
import { keyOf } from './series'

/** Says what the chart's band and shapes mean. */
export function ChartKey({ data }: { data: ChartData }) {
  const styles = useStyles()
  const lines = useMemo(() => keyOf(data), [data])
  return data.range || lines.length > 0 ? (
    <Stack gap='xs' style={styles.key}>
      {data.range && (
        <Row>
          <View style={styles.band} />
          <Note>{data.range.label}</Note>
        </Row>
      )}
      {lines.map(line => (
        <Note key={line}>{line}</Note>
      ))}
    </Stack>
  ) : null
}

const useStyles = themedStyles(palette => ({
  key: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: palette.rule },
  band: { width: 20, height: 14, borderRadius: CORNER.tag, backgroundColor: palette.slate, opacity: RANGE_OPACITY },
}))
