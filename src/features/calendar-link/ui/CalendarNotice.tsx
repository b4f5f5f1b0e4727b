import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { Button, Detail, Row } from '@/shared/ui'
import { useCalendarWrites } from './useCalendarWrites'
import { useLinkState } from './useLinkState'

function OutOfDate({ id }: { id: string }) {
  const styles = useStyles()
  const { update } = useCalendarWrites()
  return (
    <Row wrap gap='xs' style={styles.strip}>
      <Detail icon='alert-circle' color='warning'>
        The calendar is out of date
      </Detail>
      <Button look='plain' label='Update' aria-label='Update calendar' onPress={() => update([id])} />
    </Row>
  )
}

/** The foot of a record's card, while its events no longer match it. */
export function CalendarNotice({ id }: { id: string }) {
  return useLinkState(id) === 'outdated' ? <OutOfDate id={id} /> : null
}

const useStyles = themedStyles(palette => ({
  strip: {
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
    borderBottomLeftRadius: CORNER.card - 1,
    borderBottomRightRadius: CORNER.card - 1,
    backgroundColor: palette.warningTint,
  },
}))
