import type { NamedNumber } from '@/entities/care-plan'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t, type Language } from '@/shared/i18n'
import { Icon, Stack, Text, Touchable, useOpenLink } from '@/shared/ui'
import { useTeamNumbers } from '../model/useTeamNumbers'

/** A number longer than this has a remark, and would fill the screen in the largest type. */
const BARE_NUMBER = 20

export function CallButton({ name, phone, outlined }: NamedNumber & { outlined?: boolean }) {
  const styles = useStyles()
  const { dial } = useOpenLink()
  const { cramped } = useTextRoom()
  const ink = outlined ? 'brand' : 'onFill'
  return (
    <Touchable
      aria-label={t('team.call', { name, phone })}
      onPress={() => dial(phone)}
      style={[styles.button, !outlined && styles.filled]}
    >
      {!cramped && <Icon name='phone' size={28} color={ink} />}
      <Stack gap='xs' grow>
        <Text variant='strong' color={outlined ? 'text' : ink}>
          {name}
        </Text>
        <Text variant={cramped || outlined || phone.length > BARE_NUMBER ? 'heading' : 'title'} color={ink}>
          {phone}
        </Text>
      </Stack>
    </Touchable>
  )
}

/** The numbers to try first. Draws nothing when there are none. */
export function TeamCallButtons({ language }: { language?: Language }) {
  const { first, team } = useTeamNumbers(language)
  return first.length > 0 ? (
    <Stack gap='sm'>
      {first.map((number, index) => (
        <CallButton key={index} {...number} outlined={team.length > 0 && index >= team.length} />
      ))}
    </Stack>
  ) : null
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: CORNER.card,
  },
  filled: { backgroundColor: palette.brand },
}))
