import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'
import { CORNER, SIZE, SPACE, themedStyles, TYPE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import type { TabParams } from '@/shared/routes'
import { Icon, Text, Touchable, type IconName } from '@/shared/ui'

const ICONS: Record<keyof TabParams, IconName> = {
  Guides: 'book-open',
  Questions: 'message-circle',
  Medications: 'pill',
  Symptoms: 'activity',
  Doctors: 'users',
}

/** The five labels, with their gaps, are this many times as wide as their font size. */
const LABELS_WIDTH_IN_EMS = 26

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  const { width, fontScale } = useTextRoom()
  // Labels follow the system's text size for as long as all five fit.
  const fontSize = Math.min(TYPE.caption.fontSize * fontScale, width / LABELS_WIDTH_IN_EMS)

  return (
    <View
      role='tablist'
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index
        const label = t(`shell.tab.${name as keyof TabParams}`)
        const color = selected ? 'brand' : 'quiet'
        return (
          <Touchable
            key={key}
            role='tab'
            aria-selected={selected}
            aria-label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
              navigation.navigate(name)
            }}
            style={styles.tab}
          >
            <View style={[styles.halo, selected && styles.selected]}>
              <Icon name={ICONS[name as keyof TabParams]} size={22} color={color} />
            </View>
            <Text
              variant='caption'
              color={color}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.35 }}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.rule, backgroundColor: palette.bar },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  halo: {
    width: SIZE.touch,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER.round,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}))
