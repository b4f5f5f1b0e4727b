import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { Columns } from '../basics/Columns'
import { Text } from '../basics/Text'

export function Tiles({ tiles }: { tiles: readonly { label: string; figure: string | number }[] }) {
  const styles = useStyles()
  const long = tiles.some(({ figure }) => String(figure).length > 4)
  return (
    <Columns>
      {tiles.map(({ label, figure }) => (
        <View key={label} accessible role='group' aria-label={`${label}: ${figure}`} style={styles.tile}>
          <Text variant={long ? 'heading' : 'title'} color='brand' centered>
            {figure}
          </Text>
          <Text variant='small' centered>
            {label}
          </Text>
        </View>
      ))}
    </Columns>
  )
}

const useStyles = themedStyles(palette => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingVertical: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.card,
    backgroundColor: palette.brandTint,
  },
}))
