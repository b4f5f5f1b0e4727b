import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CORNER, SPACE, themedStyles, usePalette, type Hue, type Tone } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Stack } from '../basics/Stack'
import { Touchable, type Action } from '../basics/Touchable'

interface CardProps {
  children: ReactNode
  /** Green-edged and tinted, for the one card that a screen leads with. */
  accent?: boolean
  /** A colour bar down the left edge, for the card's kind. */
  bar?: Hue | Tone
  testID?: string
}

function useCardStyle({ accent, bar }: Omit<CardProps, 'children'>) {
  const styles = useStyles()
  const palette = usePalette()
  return [styles.card, accent && styles.accent, bar && { borderLeftWidth: SPACE.xs, borderLeftColor: palette[bar] }]
}

/** A `flush` card holds rows that reach its edges. */
export function Card({ children, testID, flush, ...look }: CardProps & { flush?: boolean }) {
  const styles = useStyles()
  const cardStyle = useCardStyle(look)
  return (
    <Stack gap='sm' testID={testID} style={[cardStyle, flush ? styles.flush : styles.padded]}>
      {children}
    </Stack>
  )
}

interface RecordCardProps extends CardProps {
  onPress: Action
  /** A photo, disc or ring. */
  leading?: ReactNode
  /** Shown at the right as part of the card. */
  trailing?: ReactNode
  /** A control of its own, at the right. */
  control?: ReactNode
  /** Notices with controls of their own, across the foot. */
  footer?: ReactNode
}

/** A card that opens something. Its text is its spoken name. */
export function RecordCard({
  children,
  leading,
  trailing,
  control,
  footer,
  onPress,
  testID,
  ...look
}: RecordCardProps) {
  const cardStyle = useCardStyle(look)
  const styles = useStyles()
  const { cramped } = useTextRoom()
  return (
    <View testID={testID} style={cardStyle}>
      <View style={!cramped && styles.row}>
        <Touchable onPress={onPress} style={[styles.padded, cramped ? styles.stacked : [styles.row, styles.main]]}>
          {leading}
          <Stack gap='xs' grow={!cramped}>
            {children}
          </Stack>
          {trailing}
        </Touchable>
        {control && <View style={cramped ? styles.controlBelow : styles.controlBeside}>{control}</View>}
      </View>
      {footer}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  card: { borderWidth: 1, borderColor: palette.rule, borderRadius: CORNER.card, backgroundColor: palette.card },
  accent: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  flush: { gap: 0, overflow: 'hidden' },
  padded: { padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: SPACE.md },
  stacked: { gap: SPACE.sm },
  controlBeside: { marginLeft: -SPACE.sm, marginRight: SPACE.sm + SPACE.xs },
  controlBelow: { padding: SPACE.md, paddingTop: 0 },
}))
