import { View } from 'react-native'
import type { ColorName } from '@/shared/appearance'
import { Icon, type IconName } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Row } from '../basics/Stack'

interface DetailProps {
  icon: IconName
  /** What the icon means, where the text does not say. */
  iconLabel?: string
  color?: ColorName
  children: string | undefined
}

/** An icon and a short line on a card. Draws nothing when it has no text. */
export function Detail({ icon, iconLabel, color = 'quiet', children }: DetailProps) {
  if (!children) {
    return null
  }
  return (
    <Row>
      <View role={iconLabel ? 'img' : undefined} aria-label={iconLabel}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Note color={color}>{children}</Note>
    </Row>
  )
}
