import { useEffect, useMemo } from 'react'
import { DoctorField } from '@/entities/doctor'
import { isStopped, medications } from '@/entities/medication'
import { CalendarButton, useCalendar } from '@/features/calendar-link'
import {
  closeDraft,
  deleteMedication,
  medicationDrafts,
  medicationRules,
  medicationValues,
  previewOf,
  saveMedication,
} from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Columns, FormPage, TextField } from '@/shared/ui'
import { DateFields } from './DateFields'
import { DoseFields } from './DoseFields'
import { PhotoField } from './PhotoField'
import { ScheduleFields } from './ScheduleFields'

export function MedicationEditScreen({ route, navigation }: ScreenProps<'MedicationEdit'>) {
  const services = useServices()
  const { records, device } = services
  const calendar = useCalendar()
  const today = useToday()
  const [id, medication] = useEdited(medications, route.params.id, ['New medication', 'Edit medication'])

  const form = useForm({
    initial: medicationValues(medication, today),
    draft: records.get(medicationDrafts, id)?.values,
    rules: medicationRules,
    save: clean => saveMedication(services, id, clean),
  })
  const regimen = useMemo(
    () => previewOf(form.values, medication, device.clock.now()),
    [form.values, medication, device],
  )

  useEffect(
    () => () => {
      closeDraft(services, id)
    },
    [services, id],
  )

  const storeForNext = async () => {
    const saved = await form.store()
    await (saved && form.dirty && calendar.offerUpdate([id]))
    return saved
  }

  const handleAsk = async () => {
    const saved = await storeForNext()
    return saved && navigation.navigate('QuestionEdit', { medicationId: id, doctorId: saved.doctorId })
  }

  // A dated change alters the dose that this form shows, so the form must not stay open beneath it.
  const handleChange = async () =>
    (await storeForNext()) && form.leave(() => navigation.replace('MedicationChange', { id }))

  return (
    <FormPage failedChecks={form.failedChecks}>
      {medication && (
        <Columns fitted>
          <Button look='outlined' label='History' onPress={() => navigation.navigate('MedicationHistory', { id })} />
          {!isStopped(medication, today) && <Button look='outlined' label='Pause or change' onPress={handleChange} />}
        </Columns>
      )}
      <TextField label='Name' autoCorrect={false} {...form.field('name')} />
      <DoseFields form={form} saved={medication !== undefined} />
      <DoctorField label='Prescribing doctor' {...form.field('doctorId')} />
      <DateFields form={form} regimen={regimen} />
      {form.values.period !== 'as_needed' && <ScheduleFields form={form} regimen={regimen} />}
      <TextField label='Notes' multiline {...form.field('notes')} />
      <PhotoField id={id} form={form} />
      <SaveButton form={form} done='Medication saved' onChanged={() => calendar.offerUpdate([id])} />
      <CalendarButton
        id={id}
        form={form}
        onDone={() => form.reload(medicationValues(records.get(medications, id), today))}
      />
      <Button look='outlined' icon='message-circle' label='Ask a question' onPress={handleAsk} />
      {medication && (
        <DeleteButton
          form={form}
          question='Delete this medication?'
          done='Medication deleted'
          message='Its photos and dose history go too. To keep them, set a stop date instead.'
          onDelete={() => deleteMedication(services, id).then(() => calendar.offerRemoval([id]))}
        />
      )}
    </FormPage>
  )
}
