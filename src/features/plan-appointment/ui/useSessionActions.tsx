import { View } from 'react-native'
import {
  addSessions,
  cancelSessions,
  describeDates,
  describeWhen,
  restoreSessions,
  sessionsReached,
  type Appointment,
  type Booking,
} from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { ListRow, Note, Sheet, Text, useDialogs, useToast, type IconName } from '@/shared/ui'
import { saveSessions } from '../model/actions'
import { describeFollowers } from '../model/followers'

interface Way {
  /** Missing when this way is not open. */
  edited: Appointment | undefined
  icon: IconName
  label: string
  done: string
}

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

  async function chooseWay(title: string, ways: readonly Way[]) {
    const way = await present<Way>(title, close => (
      <Sheet title={title} onClose={close}>
        <Text>{describeWhen(session)}</Text>
        <View>
          {ways.map(
            each =>
              each.edited && (
                <ListRow
                  key={each.label}
                  icon={each.icon}
                  label={each.label}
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
      await save(way.edited, way.done)
    }
  }

  function cancelInSeries() {
    const one = cancelSessions(booking, 'one')
    const count = sessionsReached(booking, 'rest').length
    return chooseWay(t('appointments.cancelSession'), [
      {
        edited: addSessions(one),
        icon: 'corner-down-right',
        label: t('appointments.cancel.makeUp'),
        done: t('appointments.madeUp'),
      },
      {
        edited: one,
        icon: 'x',
        label: t('appointments.cancel.one'),
        done: t('appointments.sessionsCancelled', { count: 1 }),
      },
      {
        edited: count > 1 ? cancelSessions(booking, 'rest') : undefined,
        icon: 'x-circle',
        label: t('appointments.cancel.rest'),
        done: t('appointments.sessionsCancelled', { count }),
      },
    ])
  }

  async function restore() {
    const [one, rest] = [restoreSessions(booking, 'one'), restoreSessions(booking, 'rest')]
    const ways =
      sessionsReached(booking, 'rest').length > 1
        ? ([
            { edited: one, icon: 'rotate-ccw', label: t('appointments.reach.one') },
            { edited: rest, icon: 'corner-down-right', label: t('appointments.reach.rest') },
          ] as const)
        : ([{ edited: one, icon: 'rotate-ccw', label: t('appointments.restore') }] as const)
    await chooseWay(
      t('appointments.restoreTitle'),
      ways.map(way => ({ ...way, done: t('appointments.restored') })),
    )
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
