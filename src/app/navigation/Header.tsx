import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { IconButton, Row, Text } from '@/shared/ui'

const ROOM_FOR_LARGE_TITLE = 375

interface HeaderProps {
  title: string
  onBack?(): void
  children?: ReactNode
}

/** The stock header has a fixed height, which clips enlarged text. This one grows. */
export function Header({ title, onBack, children }: HeaderProps) {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const { width, fontScale, cramped } = useTextRoom()
  const usual = cramped ? 'strong' : 'heading'
  const large = !onBack && width / fontScale >= ROOM_FOR_LARGE_TITLE
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Row gap='xs' wrap={!onBack} style={styles.row}>
        {onBack && <IconButton icon='chevron-left' label={t('common.back')} color='text' onPress={() => onBack()} />}
        <Text role='heading' variant={large ? 'title' : usual} style={[styles.title, !onBack && styles.inset]}>
          {title}
        </Text>
        <Row gap='xs'>{children}</Row>
      </Row>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  bar: { borderBottomWidth: 1, borderColor: palette.rule, backgroundColor: palette.page },
  row: { alignContent: 'center', minHeight: SIZE.field + SPACE.sm, padding: SPACE.xs },
  title: { flexGrow: 1 },
  inset: { paddingLeft: SPACE.md - SPACE.xs },
}))
