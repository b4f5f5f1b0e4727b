import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'

/** Gutters for scrolling content. Its end scrolls clear of the home bar, the add button and a passing notice. */
export function usePageStyle(): ViewStyle {
  const insets = useSafeAreaInsets()
  const { fontScale } = useTextRoom()
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.readable,
    paddingTop: SPACE.md,
    paddingLeft: SPACE.md + insets.left,
    paddingRight: SPACE.md + insets.right,
    paddingBottom: (SIZE.addButton + SPACE.xl) * Math.max(1, fontScale) + (aboveTabBar ? 0 : insets.bottom),
  }
}
