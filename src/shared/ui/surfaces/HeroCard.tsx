import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CORNER, SHADOW, SPACE, themedStyles, usePalette, type Hue } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Disc } from '../basics/Disc'
import type { IconName } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Row, Stack } from '../basics/Stack'
import { Text } from '../basics/Text'

interface HeroCardProps {
  icon: IconName
  /** For the page of a kind of thing that has its own colour. */
  hue?: Hue
  eyebrow?: string
  title: string
  subtitle?: string
  children?: ReactNode
}

export function HeroCard({ icon, hue = 'brand', eyebrow, title, subtitle, children }: HeroCardProps) {
  const styles = useStyles()
  const palette = usePalette()
  const { cramped } = useTextRoom()
  return (
    <View style={styles.card}>
      <View style={[styles.bar, { backgroundColor: palette[hue] }]} />
      <Stack style={styles.body}>
        <Row gap='md'>
          {!cramped && <Disc icon={icon} hue={hue} size={56} filled />}
          <Stack gap='xs' grow>
            <Note variant='label' color={hue}>
              {eyebrow}
            </Note>
            <Text role='heading' variant='heading'>
              {title}
            </Text>
            <Note variant='body'>{subtitle}</Note>
          </Stack>
        </Row>
        {children}
      </Stack>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.rule,
    borderRadius: CORNER.hero,
    backgroundColor: palette.card,
    boxShadow: SHADOW.hero,
  },
  bar: { height: 6 },
  body: { padding: SPACE.md },
}))
