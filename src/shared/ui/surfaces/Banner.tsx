import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { CORNER, SPACE, usePalette, type Tone } from '@/shared/appearance'
import { joinParts } from '@/shared/lib'
import { Icon, type IconName } from '../basics/Icon'
import { Row, Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { useAnnouncement } from '../overlays/useAnnouncement'

interface BannerProps {
  title: string
  message?: string
  tone?: Tone
  icon?: IconName
  /** Spoken as soon as it appears. */
  urgent?: boolean
  children?: ReactNode
}

export function Banner({ title, message, tone = 'warning', icon = 'alert-circle', urgent, children }: BannerProps) {
  const palette = usePalette()
  useAnnouncement(urgent ? joinParts([title, message], '. ') : undefined)
  return (
    <Stack
      gap='sm'
      role={urgent ? 'alert' : undefined}
      style={[styles.banner, { borderColor: palette[tone], backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Row>
        <Icon name={icon} color={tone} />
        <Text variant='strong' color={tone}>
          {title}
        </Text>
      </Row>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderWidth: 2, borderRadius: CORNER.card },
})
