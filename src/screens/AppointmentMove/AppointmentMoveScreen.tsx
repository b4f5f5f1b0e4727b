import { appointmentName, describeWhen, useBooking, type Booking } from '@/entities/appointment'
import {
  canMoveRest,
  DatesPreview,
  moveRules,
  moveValues,
  saveSessions,
  usePastDateCheck,
} from '@/features/plan-appointment'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Columns, DayField, FormPage, Note, Segments, Stack, Text, TimeField } from '@/shared/ui'

function MoveForm({ booking }: { booking: Booking }) {
  const services = useServices()
  const today = useToday()
  const checkDate = usePastDateCheck()
  const { appointment, session } = booking
  const form = useForm({
    initial: moveValues(booking),
    rules: ({ values }) => moveRules(booking, values),
    async save(moved) {
      const redated = moved.sessions.find(({ id, day }) => id === session.id && day !== session.day)
      return (await checkDate(redated?.day)) ? saveSessions(services, moved) : undefined
    },
  })
  const { values } = form
  const moved = appointment.sessions.length > 1 && moveRules(booking, values).safeParse(values).data

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Stack gap='xs'>
        <Text role='heading' variant='heading'>
          {appointmentName(appointment)}
        </Text>
        <Note variant='body'>{t('appointments.bookedFor', { when: describeWhen(session) })}</Note>
      </Stack>
      <Columns>
        <DayField label={t('dates.date')} {...form.field('day')} />
        <TimeField label={t('dates.time')} {...form.field('time')} onClear={() => form.set({ time: undefined })} />
      </Columns>
      {canMoveRest(booking, today) && (
        <Segments
          label={t('appointments.reachField')}
          options={(['one', 'rest'] as const).map(value => ({ value, label: t(`appointments.reach.${value}`) }))}
          {...form.field('reach')}
        />
      )}
      {moved && <DatesPreview appointment={{ ...moved, repeat: undefined }} around={values.day} />}
      <Note>{t('courses.bookingUnchanged')}</Note>
      <SaveButton form={form} done={t('appointments.saved')} />
    </FormPage>
  )
}

export function AppointmentMoveScreen({ route }: ScreenProps<'AppointmentMove'>) {
  const booking = useBooking(route.params)
  return booking && <MoveForm booking={booking} />
}
