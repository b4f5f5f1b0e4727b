import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SHADOW, SIZE, SPACE } from '@/shared/appearance'
import { createRedraws, RedrawsContext } from '@/shared/records'
import { AddButtonSlot, type AddAction } from '../controls/AddButton'
import { IconButton } from '../controls/IconButton'
import { ToastBar } from '../overlays/ToastBar'

/** A screen, with notices below it and not over it, so that none ever covers a control. */
export function ScreenFrame({ aboveTabBar, children }: { aboveTabBar?: boolean; children: ReactNode }) {
  const focused = useIsFocused()
  const { bottom } = useSafeAreaInsets()
  const [add, setAdd] = useState<AddAction>()
  const below = aboveTabBar ? 0 : bottom
  const navigation = useNavigation()
  const [redraws] = useState(() => createRedraws(() => navigation.isFocused()))

  useLayoutEffect(() => (focused ? redraws.catchUp() : undefined), [focused, redraws])

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <AddButtonSlot value={setAdd}>
          <RedrawsContext value={redraws}>{children}</RedrawsContext>
        </AddButtonSlot>
      </View>
      {focused && <ToastBar below={below} beside={add ? SIZE.addButton + SPACE.md : 0} />}
      {add && <IconButton icon='plus' look='filled' {...add} style={[styles.add, { marginBottom: below }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  add: {
    position: 'absolute',
    right: 20,
    bottom: 18,
    width: SIZE.addButton,
    height: SIZE.addButton,
    boxShadow: SHADOW.floating,
  },
})
