import { View } from 'react-native'
import {
  addSessions,
  cancelSessions,
  describeDates,
  describeWhen,
  sessionsReached,
  withSession,
  type Appointment,
  type Booking,
} from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { ListRow, Note, Sheet, Text, useDialogs, useToast } from '@/shared/ui'
import { saveSessions } from '../model/actions'
import { describeFollowers } from '../model/followers'

/** Cancelling, restoring and adding sessions. Each says first what becomes of the series and its medications. */
export function useSessionActions(booking: Booking) {
  const services = useServices()
  const toast = useToast()
  const { confirm, present } = useDialogs()
  const { appointment, session } = booking
  const longer = addSessions(appointment)

  const outcomeOf = (edited: Appointment) =>
    joinParts([edited.sessions.length > 1 && describeDates(edited), describeFollowers(services.records, edited)], '\n')

  async function save(edited: Appointment, done: string) {
    await saveSessions(services, edited)
    toast.show(done, () => saveSessions(services, appointment))
  }

  const agrees = (edited: Appointment, question: Omit<Parameters<typeof confirm>[0], 'message'>) =>
    confirm({ ...question, message: joinParts([outcomeOf(edited), t('courses.bookingUnchanged')], '\n\n') })

  async function cancelOneOff() {
    const edited = cancelSessions(booking, 'one')
    const question = {
      title: t('appointments.cancelTitle'),
      yes: t('appointments.cancelIt'),
      no: t('appointments.keepIt'),
    }
    if (await agrees(edited, { ...question, danger: true })) {
      await save(edited, t('appointments.wasCancelled'))
    }
  }

  async function cancelInSeries() {
    const one = cancelSessions(booking, 'one')
    const rest = sessionsReached(booking, 'rest').length
    const ways = [
      { key: 'makeUp', icon: 'corner-down-right', count: 1, edited: addSessions(one) },
      { key: 'one', icon: 'x', count: 1, edited: one },
      { key: 'rest', icon: 'x-circle', count: rest, edited: rest > 1 ? cancelSessions(booking, 'rest') : undefined },
    ] as const
    const title = t('appointments.cancelSession')
    const way = await present<(typeof ways)[number]>(title, close => (
      <Sheet title={title} onClose={close}>
        <Text>{describeWhen(session)}</Text>
        <View>
          {ways.map(
            each =>
              each.edited && (
                <ListRow
                  key={each.key}
                  icon={each.icon}
                  label={t(`appointments.cancel.${each.key}`)}
                  detail={outcomeOf(each.edited)}
                  trailing={null}
                  onPress={() => close(each)}
                />
              ),
          )}
        </View>
        <Note>{t('courses.bookingUnchanged')}</Note>
      </Sheet>
    ))
    if (way?.edited) {
      await save(way.edited, way.key === 'makeUp' ? t('appointments.madeUp') : t('appointments.sessionsCancelled', way))
    }
  }

  async function restore() {
    const edited = withSession(booking, { cancelled: undefined })
    if (await agrees(edited, { title: t('appointments.restoreTitle'), yes: t('appointments.restore') })) {
      await save(edited, t('appointments.restored'))
    }
  }

  async function addAtEnd(edited: Appointment) {
    const when = describeWhen(edited.sessions.at(-1) ?? session)
    if (await agrees(edited, { title: t('appointments.addSessionTitle', { when }), yes: t('common.add') })) {
      await save(edited, t('appointments.sessionAdded'))
    }
  }

  return {
    cancel: appointment.sessions.length > 1 ? cancelInSeries : cancelOneOff,
    restore,
    addAtEnd: longer && (() => addAtEnd(longer)),
  }
}
