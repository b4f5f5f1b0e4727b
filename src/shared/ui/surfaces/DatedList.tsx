import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import type { Action } from '../basics/Touchable'
import { IconButton } from '../controls/IconButton'
import { Section } from './Section'

interface DatedItem {
  day: string
  text: string
  reason?: string
  onRemove?: Action
}

/** Events down a line. Draws nothing when there are none. */
export function DatedList({ title, items }: { title: string; items: readonly DatedItem[] }) {
  const styles = useStyles()
  return items.length > 0 ? (
    <Section title={title}>
      <View>
        {items.map(({ day, text, reason, onRemove }, index) => (
          <View key={index} testID='dated-item' style={styles.item}>
            <View style={styles.dot} />
            <Stack gap='xs' grow accessible>
              <Note variant='label'>{formatDay(day, 'full')}</Note>
              <Text>{text}</Text>
              <Note>{reason}</Note>
            </Stack>
            {onRemove && (
              <IconButton
                icon='trash-2'
                color='quiet'
                label={t('common.removeItem', { item: text })}
                onPress={onRemove}
              />
            )}
          </View>
        ))}
      </View>
    </Section>
  ) : null
}

const DOT = 10

const useStyles = themedStyles(palette => ({
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: DOT / 2,
    paddingBottom: SPACE.md,
    paddingLeft: SPACE.md,
    borderLeftWidth: 2,
    borderColor: palette.rule,
  },
  dot: {
    position: 'absolute',
    top: 5,
    left: -DOT / 2 - 1,
    width: DOT,
    height: DOT,
    borderRadius: CORNER.round,
    backgroundColor: palette.brand,
  },
}))
