import { View } from 'react-native'
import { SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Text, Touchable } from '@/shared/ui'

const VIEWS = ['daily', 'results'] as const

export type TabView = (typeof VIEWS)[number]

/** Underlined, not filled, so that the main action below is the tab's only green block. */
export function ViewSwitch({ value, onChange }: { value: TabView; onChange(view: TabView): void }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={t('symptoms.show')} style={styles.row}>
      {VIEWS.map(view => (
        <Touchable
          key={view}
          role='radio'
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={[styles.choice, view === value && styles.chosen]}
        >
          <Text variant='strong' color={view === value ? 'brand' : 'quiet'} centered>
            {t(`symptoms.view.${view}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACE.sm },
  choice: {
    flexGrow: 1,
    minWidth: '50%',
    paddingTop: SPACE.sm,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  chosen: { paddingBottom: 0, borderBottomWidth: 3, borderColor: palette.brand },
}))
