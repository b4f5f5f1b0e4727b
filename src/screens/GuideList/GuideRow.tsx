import { memo } from 'react'
import { View } from 'react-native'
import type { Guide } from '@/entities/guide'
import { SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Icon, Note, Touchable } from '@/shared/ui'
import { GuideTitle } from './GuideTitle'
import { useOpenGuide } from './useOpenGuide'

export const GuideRow = memo(function GuideRow({ guide }: { guide: Guide & { synonym?: string } }) {
  const { id, summary, synonym } = guide
  const styles = useStyles()
  const openGuide = useOpenGuide()
  const { cramped } = useTextRoom()

  return (
    <Touchable testID='guide' onPress={() => openGuide({ guideId: id })} style={styles.row}>
      <View style={styles.words}>
        <GuideTitle guide={guide} />
        {synonym ? (
          <Note color='brand'>{t('guides.alsoListed', { name: synonym })}</Note>
        ) : (
          <Note numberOfLines={cramped ? 2 : 1}>{summary}</Note>
        )}
      </View>
      {!cramped && <Icon name='chevron-right' color='quiet' />}
    </Touchable>
  )
})

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  words: { flex: 1 },
}))
