import { View } from 'react-native'
import { doctors, type Doctor } from '@/entities/doctor'
import { questions } from '@/entities/question'
import { useCalendar } from '@/features/calendar-link'
import { doctorRules, doctorValues, saveDoctor } from '@/features/manage-doctor'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { AppointmentField, FormPage, ListRow, TextField } from '@/shared/ui'

export function DoctorEditScreen({ route, navigation }: ScreenProps<'DoctorEdit'>) {
  const services = useServices()
  const { records, device } = services
  const calendar = useCalendar()
  const [id, doctor] = useEdited(doctors, route.params.id, ['New doctor', 'Edit doctor'])
  const form = useForm({
    initial: doctorValues(doctor),
    rules: () => doctorRules,
    save: clean => saveDoctor(services, id, clean),
  })

  const handleChanged = ({ nextAppointmentAt: next }: Doctor) => {
    const open = records.all(questions).filter(({ doctorId, status }) => doctorId === id && status === 'open')
    const moved = next && next !== doctor?.nextAppointmentAt && Date.parse(next) > device.clock.now()
    return (
      moved &&
      calendar.offerMove(
        open.map(question => question.id),
        next,
      )
    )
  }

  // A visit changes the appointment, so this form must not stay open beneath it.
  const saveThenOpen = (screen: 'VisitSheet' | 'VisitMode') => async () =>
    (await form.store()) && form.leave(() => navigation.replace(screen, { doctorId: id }))

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label='Name' autoCapitalize='words' autoCorrect={false} {...form.field('name')} />
      <TextField label='Specialty' {...form.field('specialty')} />
      <TextField label='Phone' inputMode='tel' {...form.field('phone')} />
      <AppointmentField label='Next appointment' {...form.field('nextAppointmentAt')} />
      <SaveButton form={form} done='Doctor saved' onChanged={handleChanged} />
      {doctor && (
        <>
          <View>
            <ListRow icon='file-text' label='Visit sheet' onPress={saveThenOpen('VisitSheet')} />
            <ListRow icon='edit-3' label='Start visit' onPress={saveThenOpen('VisitMode')} />
          </View>
          <DeleteButton
            form={form}
            question='Delete this doctor?'
            done='Doctor deleted'
            message='Your questions, medications and past visits are kept.'
            onDelete={() => records.remove(doctors, doctor)}
          />
        </>
      )}
    </FormPage>
  )
}
