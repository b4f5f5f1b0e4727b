import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE } from '@/shared/appearance'

/** Gutters for scrolling content. Its end scrolls clear of the home bar and the add button. */
export function usePageStyle(): ViewStyle {
  const insets = useSafeAreaInsets()
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.readable,
    paddingTop: SPACE.md,
    paddingLeft: SPACE.md + insets.left,
    paddingRight: SPACE.md + insets.right,
    paddingBottom: SIZE.addButton + SPACE.xl + (aboveTabBar ? 0 : insets.bottom),
  }
}
