import { View } from 'react-native'
import { Note } from '../basics/Note'
import { Text } from '../basics/Text'

/** A grey label over its value. Draws nothing when there is no value. */
export function Fact({ label, children }: { label: string; children: string | undefined }) {
  if (!children) {
    return null
  }
  return (
    <View accessible>
      <Note variant='label'>{label}</Note>
      <Text>{children}</Text>
    </View>
  )
}
