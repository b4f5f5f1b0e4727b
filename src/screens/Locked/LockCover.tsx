import { StyleSheet, View } from 'react-native'
import { Disc } from '@/shared/ui'

/** What the app switcher shows. */
export function LockCover() {
  return (
    <View style={styles.center}>
      <Disc icon='lock' size={96} />
    </View>
  )
}

const styles = StyleSheet.create({ center: { flex: 1, alignItems: 'center', justifyContent: 'center' } })
