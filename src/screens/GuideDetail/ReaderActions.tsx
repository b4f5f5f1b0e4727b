import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Guide } from '@/entities/guide'
import { SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, IconButton, Row, useOpenLink } from '@/shared/ui'

const ROOM_FOR_ICONS = 385

/** Stays under the text on one line, however large that is. */
export function ReaderActions({ guide: { id, webUrl } }: { guide: Guide }) {
  const styles = useStyles()
  const router = useRouter()
  const { openWebPage } = useOpenLink()
  const { bottom } = useSafeAreaInsets()
  const { width, fontScale, cramped } = useTextRoom()
  const withIcons = width / fontScale >= ROOM_FOR_ICONS
  const website =
    webUrl && ({ role: 'link', label: t('guides.openWebsite'), onPress: () => openWebPage(webUrl) } as const)

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Row style={styles.row}>
        {website && cramped && <IconButton {...website} icon='external-link' />}
        {website && !cramped && (
          <Button {...website} look='outlined' icon={withIcons ? 'external-link' : undefined} style={styles.button} />
        )}
        <Button
          label={t('guides.ask')}
          icon={withIcons ? 'help-circle' : undefined}
          onPress={() => router.navigate('QuestionEdit', { guideId: id })}
          style={styles.button}
        />
      </Row>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.rule, backgroundColor: palette.bar },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.readable,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
}))
