import { calendarLinks } from '@/entities/calendar-event'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useRecord, useRecords } from '@/shared/records'
import { Button, Detail, Row } from '@/shared/ui'
import { inDialogTurn } from './inDialogTurn'
import { useCalendarWrites } from './useCalendarWrites'
import { useLinkState } from './useLinkState'

function LinkNotice({ id }: { id: string }) {
  const styles = useStyles()
  const records = useRecords()
  const { update } = useCalendarWrites()
  const state = useLinkState(id)
  const waiting = state === 'waiting'
  return waiting || state === 'outdated' ? (
    <Row wrap gap='xs' style={styles.strip}>
      <Detail icon='alert-circle' color='warning'>
        {t(waiting ? 'calendar.notYetAdded' : 'calendar.outOfDate')}
      </Detail>
      <Button
        look='plain'
        label={t(waiting ? 'common.add' : 'calendar.updateBriefly')}
        aria-label={t(waiting ? 'calendar.add' : 'calendar.update')}
        onPress={() => inDialogTurn(records, () => update([id]))}
      />
    </Row>
  ) : null
}

/** The foot of a record's card, while the calendar does not match it. */
export function CalendarNotice({ id }: { id: string }) {
  return useRecord(calendarLinks, id) ? <LinkNotice id={id} /> : null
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
