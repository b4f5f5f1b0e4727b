import { useState } from 'react'
import { View } from 'react-native'
import { appointmentName, appointments, nextBookingWith, WhenField } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { newestFirst, visits } from '@/entities/visit'
import { deleteDoctor, doctorRules, doctorValues, saveDoctor } from '@/features/manage-doctor'
import { useNextAppointment } from '@/features/plan-appointment'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, ListRow, TextField } from '@/shared/ui'

export function DoctorEditScreen({ route, navigation }: ScreenProps<'DoctorEdit'>) {
  const services = useServices()
  const today = useToday()
  const [id, doctor] = useEdited(doctors, route.params.id, [t('doctors.new'), t('doctors.edit')])
  const [soonest] = useState(() => nextBookingWith(services.records.all(appointments), id, today))
  const [unfinished] = newestFirst(useAll(visits).filter(({ doctorId, finished }) => doctorId === id && !finished))
  const bookNext = useNextAppointment(id, soonest)
  const form = useForm({
    initial: doctorValues(doctor, soonest),
    rules: doctorRules,
    async save({ next, ...fields }) {
      const booked = await bookNext(next)
      return booked && saveDoctor(services, id, { ...fields, booked })
    },
  })
  const occasion =
    soonest && soonest.appointment.kind !== 'visit' && !form.dirty ? appointmentName(soonest.appointment) : undefined

  // These can change the next appointment, so this form must not stay open beneath them.
  const saveThenOpen = (screen: 'VisitSheet' | 'VisitMode' | 'AppointmentEdit', day?: string) => async () => {
    const params = { doctorId: id, day }
    if (await form.store()) {
      form.leave(() => navigation.replace(screen, params))
    }
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label={t('common.name')} autoCapitalize='words' autoCorrect={false} {...form.field('name')} />
      <TextField label={t('doctors.specialty')} {...form.field('specialty')} />
      <TextField
        label={t('doctors.phone')}
        hint={t('team.phoneHint')}
        keyboardType='numbers-and-punctuation'
        {...form.field('phone')}
      />
      {!route.params.withoutNext && <WhenField label={t('doctors.next')} hint={occasion} {...form.field('next')} />}
      <SaveButton form={form} done={t('doctors.saved')} />
      {doctor && (
        <>
          <View>
            <ListRow icon='calendar' label={t('appointments.add')} onPress={saveThenOpen('AppointmentEdit')} />
            <ListRow icon='printer' label={t('visits.sheet')} onPress={saveThenOpen('VisitSheet')} />
            {unfinished && (
              <ListRow
                icon='edit-3'
                label={t('visits.continue')}
                detail={formatDay(unfinished.day, 'full')}
                onPress={saveThenOpen('VisitMode', unfinished.day)}
              />
            )}
            {unfinished?.day !== today && (
              <ListRow icon='edit-3' label={t('visits.start')} onPress={saveThenOpen('VisitMode')} />
            )}
          </View>
          <DeleteButton
            form={form}
            question={t('doctors.deleteQuestion')}
            done={t('doctors.deleted')}
            message={t('doctors.deleteMessage')}
            onDelete={() => deleteDoctor(services, id)}
          />
        </>
      )}
    </FormPage>
  )
}
