import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE, usePalette, type Tone } from '@/shared/appearance'
import { Row } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Touchable, type Action } from '../basics/Touchable'

interface NoticeLineProps {
  tone: Tone
  text: string
  /** What a tap on the line does. */
  action: string
  onPress: Action
  /** A control of its own, at the right. */
  children: ReactNode
}

/** One line across the top of a screen. */
export function NoticeLine({ tone, text, action, onPress, children }: NoticeLineProps) {
  const palette = usePalette()
  return (
    <Row gap='xs' style={{ backgroundColor: palette[`${tone}Tint`] }}>
      <Touchable onPress={onPress} style={styles.words}>
        <Text variant='small'>
          {`${text} `}
          <Text variant='label' color={tone} style={styles.action}>
            {action}
          </Text>
        </Text>
      </Touchable>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.xs },
  action: { textDecorationLine: 'underline' },
})
