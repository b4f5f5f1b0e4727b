import { StyleSheet } from 'react-native'
import { foreignLanguageOf, standingOf, type Guide } from '@/entities/guide'
import { CORNER, SPACE, usePalette } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Row, Text } from '@/shared/ui'

function Tag({ color, children }: { color: 'slate' | 'warning'; children: string | undefined }) {
  const backgroundColor = usePalette()[`${color}Tint`]
  return children ? (
    <Text variant='caption' color={color} style={[styles.tag, { backgroundColor }]}>
      {children}
    </Text>
  ) : null
}

/** With what a reader should know before opening the guide. */
export function GuideTitle({ guide }: { guide: Guide }) {
  const standing = standingOf(guide)
  return (
    <Row wrap style={styles.line}>
      <Text variant='strong'>{guide.title}</Text>
      <Tag color='slate'>{foreignLanguageOf(guide)}</Tag>
      <Tag color='warning'>{standing && t(`guides.tag.${standing}`)}</Tag>
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  tag: { paddingHorizontal: SPACE.xs + 2, paddingVertical: 2, borderRadius: CORNER.tag, overflow: 'hidden' },
})
