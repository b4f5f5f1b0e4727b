import { appointmentName, describeWhen, useBooking, type Booking } from '@/entities/appointment'
import { courses } from '@/entities/course'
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
import { useRecord, useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Columns, DayField, FormPage, ListRow, Note, Segments, Stack, Text, TimeField } from '@/shared/ui'

function MoveForm({ booking }: { booking: Booking }) {
  const services = useServices()
  const today = useToday()
  const checkDate = usePastDateCheck()
  const { appointment, session } = booking
  const router = useRouter()
  const course = useRecord(courses, appointment.courseId)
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
      {course && appointment.kind === 'infusion' && (
        <ListRow
          icon='repeat'
          label={t('medications.changeCourse')}
          detail={t('medications.changeCourseHint', { name: course.name })}
          onPress={() => router.replace('Course', { id: course.id })}
        />
      )}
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
