import { appointments, BookingCard } from '@/entities/appointment'
import { DoctorField } from '@/entities/doctor'
import { bookingFor, dueDayOf, FOLLOW_UP_UNITS, followUps } from '@/entities/follow-up'
import { CalendarButton } from '@/features/calendar-link'
import { deleteFollowUp, followUpRules, followUpValues, saveFollowUp, typedRepeat } from '@/features/manage-follow-up'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, DayField, FormPage, OptionalDayField, Segments, TextField } from '@/shared/ui'

export function FollowUpEditScreen({ route, navigation }: ScreenProps<'FollowUpEdit'>) {
  const services = useServices()
  const [id, followUp] = useEdited(followUps, route.params.id, [t('followUps.new'), t('followUps.edit')])
  const booked = useAll(appointments)
  const booking = followUp && bookingFor(followUp, booked)
  const form = useForm({
    initial: followUpValues(followUp),
    rules: context => followUpRules(followUp, context),
    save: fields => saveFollowUp(services, id, fields),
  })
  const { values } = form
  const due = form.errors.nextDue ? values.nextDue : dueDayOf({ ...values, repeat: typedRepeat(values) })
  const counted = due !== undefined && due !== values.nextDue

  const handleBook = async () => {
    if (await form.store()) {
      form.leave(() => navigation.replace('AppointmentEdit', { followUpId: id }))
    }
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label={t('common.name')} hint={t('followUps.nameHint')} {...form.field('name')} />
      <DoctorField label={t('followUps.doctor')} {...form.field('doctorId')} />
      <TextField
        label={t('followUps.every')}
        hint={t('followUps.everyHint')}
        inputMode='numeric'
        {...form.field('every')}
      />
      <Segments
        label={t('followUps.unitField')}
        options={FOLLOW_UP_UNITS.map(value => ({ value, label: t(`followUps.unit.${value}`) }))}
        {...form.field('unit')}
      />
      <OptionalDayField label={t('followUps.lastDoneField')} {...form.field('lastDone')} />
      <DayField
        label={t('followUps.nextDueField')}
        hint={counted ? t('followUps.countedHint') : undefined}
        {...form.field('nextDue')}
        value={due}
        onClear={counted ? undefined : () => form.set({ nextDue: undefined })}
      />
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      <SaveButton form={form} done={t('followUps.saved')} />
      {booking ? (
        <BookingCard booking={booking} dated />
      ) : (
        <Button look='outlined' icon='plus' label={t('followUps.bookAppointment')} onPress={handleBook} />
      )}
      <CalendarButton id={id} form={form} />
      {followUp && (
        <DeleteButton
          form={form}
          question={t('followUps.deleteQuestion')}
          done={t('followUps.deleted')}
          onDelete={() => deleteFollowUp(services, followUp)}
        />
      )}
    </FormPage>
  )
}
