import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'

/** Equal columns, which stack when enlarged text needs the width. `fitted` ones take the width of their words. */
export function Columns({ fitted, children }: { fitted?: boolean; children: ReactNode }) {
  const { cramped } = useTextRoom()
  return (
    <View style={[styles.box, !cramped && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!cramped && (fitted ? styles.fitted : styles.column)}>
            {child}
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flex: 1 },
  fitted: { flexGrow: 1 },
})
