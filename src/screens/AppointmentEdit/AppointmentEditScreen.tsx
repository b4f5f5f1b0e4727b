import { useState } from 'react'
import { appointments } from '@/entities/appointment'
import { useTimelines } from '@/entities/course'
import { DoctorField } from '@/entities/doctor'
import { followUps } from '@/entities/follow-up'
import { CalendarButton } from '@/features/calendar-link'
import {
  appointmentRules,
  appointmentValues,
  blankAppointment,
  DatesPreview,
  hasDatesToEdit,
  pastOf,
  saveAppointment,
  usePastDateCheck,
  withKind,
} from '@/features/plan-appointment'
import { SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRecord, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Fold, FormPage, Note, TextField } from '@/shared/ui'
import { DateFields } from './DateFields'
import { KindField } from './KindField'

export function AppointmentEditScreen({ route: { params } }: ScreenProps<'AppointmentEdit'>) {
  const services = useServices()
  const timelines = useTimelines()
  const checkDate = usePastDateCheck()
  const { followUpId } = params
  const followUp = useRecord(followUps, followUpId)
  const [id, appointment] = useEdited(appointments, params.id, [t('appointments.new'), t('appointments.edit')])
  const now = services.device.clock.now()
  const [opened] = useState(() => ({
    before: appointment,
    initial: appointment
      ? appointmentValues(appointment, now)
      : blankAppointment({ name: followUp?.name, doctorId: followUp?.doctorId, ...params }),
  }))
  const { before, initial } = opened

  const form = useForm({
    initial,
    rules: context => appointmentRules({ ...context, ...opened, timelines }),
    async save(fields) {
      const fresh = fields.sessions.find(({ day }) => !appointment?.sessions.some(saved => saved.day === day))
      return (await checkDate(fresh?.day)) ? saveAppointment(services, id, { ...fields, followUpId }) : undefined
    },
  })
  const { values, errors } = form
  const dated = hasDatesToEdit(opened)
  const preview =
    dated &&
    (values.often !== 'once' || initial.often !== 'once') &&
    appointmentRules({ ...opened, values, timelines, now }).safeParse(values).data

  return (
    <FormPage failedChecks={form.failedChecks}>
      <KindField value={values.kind} onChange={kind => form.set(before ? { kind } : withKind(values, kind))} />
      {dated ? (
        <DateFields form={form} listed={initial.often === 'listed'} held={pastOf(before, now).held} />
      ) : (
        <Note>{t('appointments.datesStay')}</Note>
      )}
      {preview && <DatesPreview appointment={{ id, ...preview }} />}
      <DoctorField label={t('doctors.doctor')} withoutNext {...form.field('doctorId')} />
      <TextField label={t('appointments.location')} {...form.field('location')} />
      <TextField label={t('appointments.preparation')} multiline {...form.field('preparation')} />
      <Fold
        icon='edit-3'
        label={t('appointments.nameAndNotes')}
        startsOpen={Boolean(initial.name || initial.notes)}
        wanted={values.kind === 'other' || Boolean(errors.name ?? errors.notes)}
      >
        <TextField label={t('common.name')} hint={t('appointments.nameHint')} {...form.field('name')} />
        <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      </Fold>
      <SaveButton form={form} done={t('appointments.saved')} />
      {dated && <CalendarButton id={id} form={form} />}
    </FormPage>
  )
}
