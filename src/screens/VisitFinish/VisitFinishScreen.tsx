import * as z from 'zod'
import { doctors, type Doctor } from '@/entities/doctor'
import { forVisitWith, questions } from '@/entities/question'
import { useCalendar } from '@/features/calendar-link'
import { finishVisit } from '@/features/hold-visit'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { countOf, dayOf, lastDays, typed } from '@/shared/lib'
import { useAll, useRecord, useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { AppointmentField, DayField, FormPage, Text } from '@/shared/ui'

const RECENT_DAYS = 14

function Finish({ doctor }: { doctor: Doctor }) {
  const services = useServices()
  const router = useRouter()
  const calendar = useCalendar()
  const today = useToday()
  const carried = forVisitWith(useAll(questions), [doctor.id]).map(({ id }) => id)
  const bookedFor = doctor.nextAppointmentAt && dayOf(doctor.nextAppointmentAt)
  const justPassed = bookedFor && bookedFor <= today && bookedFor >= lastDays(RECENT_DAYS, today).from
  const stillAhead = bookedFor && bookedFor > today ? doctor.nextAppointmentAt : undefined

  const form = useForm({
    initial: { day: justPassed ? bookedFor : today, nextAppointmentAt: stillAhead },
    rules: ({ now }) =>
      z.object({
        day: typed.optionalPastDay(now).pipe(z.string()),
        nextAppointmentAt: z
          .string()
          .optional()
          .refine(at => !at || Date.parse(at) > now, 'That time has passed. Choose the next appointment, or clear it.'),
      }),
    save: clean => finishVisit(services, doctor, clean),
  })
  const next = form.values.nextAppointmentAt

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Text role='heading' variant='heading'>{`When do you see ${doctor.name} next?`}</Text>
      <AppointmentField
        label='Next appointment'
        hint='Leave empty if it is not booked yet.'
        {...form.field('nextAppointmentAt')}
      />
      <DayField label='Date of this visit' {...form.field('day')} />
      {carried.length > 0 && (
        <Text>{`${countOf(carried.length, 'unanswered question')} will carry on to the next visit.`}</Text>
      )}
      <SaveButton
        form={form}
        label='Finish'
        done='Visit saved. Find it under Doctors'
        onChanged={() => next && calendar.offerMove(carried, next)}
        onLeave={() => router.popToTop()}
      />
    </FormPage>
  )
}

export function VisitFinishScreen({ route }: ScreenProps<'VisitFinish'>) {
  const doctor = useRecord(doctors, route.params.doctorId)
  return doctor && <Finish doctor={doctor} />
}
