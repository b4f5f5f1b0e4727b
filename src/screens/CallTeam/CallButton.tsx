import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Icon, Stack, Text, Touchable, useOpenLink } from '@/shared/ui'

export function CallButton({ label, phone }: { label: string; phone: string }) {
  const styles = useStyles()
  const { dial } = useOpenLink()
  const { cramped } = useTextRoom()
  return (
    <Touchable aria-label={`Call ${label}, ${phone}`} onPress={() => dial(phone)} style={styles.button}>
      {!cramped && <Icon name='phone' size={28} color='onFill' />}
      <Stack gap='xs' grow>
        <Text variant='strong' color='onFill'>
          {label}
        </Text>
        <Text variant={cramped ? 'heading' : 'title'} color='onFill'>
          {phone}
        </Text>
      </Stack>
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.card,
    backgroundColor: palette.brand,
  },
}))
