import { symptomNames, symptomEntries, useSymptomTypes } from '@/entities/symptom'
import { CalendarButton, useCalendar } from '@/features/calendar-link'
import { entryRules, saveEntry } from '@/features/log-symptom'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { fold, isoOf } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Chip, FormPage, InstantField, Row, TextField, useDialogs } from '@/shared/ui'
import { SeveritySlider } from './SeveritySlider'

const CHIPS = 5

export function SymptomEntryEditScreen({ route: { params }, navigation }: ScreenProps<'SymptomEntryEdit'>) {
  const services = useServices()
  const calendar = useCalendar()
  const { choose } = useDialogs()
  const types = useSymptomTypes()
  const [id, entry] = useEdited(symptomEntries, params.id, ['New symptom entry', 'Edit symptom entry'])

  const form = useForm({
    initial: {
      name: types.find(type => type.id === (entry ?? params).symptomTypeId)?.name ?? '',
      severity: entry?.severity ?? 5,
      recordedAt: entry?.recordedAt ?? isoOf(services.device.clock.now()),
      notes: entry?.notes ?? '',
    },
    rules: entryRules,
    save: clean => saveEntry(services, id, clean),
  })

  const ownNames = [...types.filter(type => type.inCheckIn), ...types.filter(type => !type.inCheckIn)].map(
    type => type.name,
  )
  const matches = symptomNames.suggest(
    ownNames.map(name => ({ name })),
    form.values.name,
  )
  const offered = matches.some(name => fold(name) === fold(form.values.name)) ? [] : matches

  const handleMore = async () => {
    const chosen = await choose(
      'Symptom',
      offered.map(name => ({ value: name, label: name })),
    )
    return chosen && form.set({ name: chosen.value })
  }

  const handleAsk = async () => {
    const saved = await form.store()
    await (saved && form.dirty && calendar.offerUpdate([id]))
    return saved && navigation.navigate('QuestionEdit', { symptomTypeId: saved.symptomTypeId })
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label='Name' {...form.field('name')} />
      {offered.length > 0 && (
        <Row wrap>
          {offered.slice(0, CHIPS).map(name => (
            <Chip key={name} label={name} onPress={() => form.set({ name })} />
          ))}
          {offered.length > CHIPS && <Chip icon='chevron-down' label='More' onPress={handleMore} />}
        </Row>
      )}
      <SeveritySlider {...form.field('severity')} />
      <InstantField {...form.field('recordedAt')} />
      <TextField label='Notes' multiline {...form.field('notes')} />
      <SaveButton form={form} done='Symptom saved' onChanged={() => calendar.offerUpdate([id])} />
      <CalendarButton id={id} form={form} />
      <Button look='outlined' icon='message-circle' label='Ask a question' onPress={handleAsk} />
      {entry && (
        <DeleteButton
          form={form}
          question='Delete this entry?'
          done='Entry deleted'
          onDelete={() => services.records.remove(symptomEntries, entry).then(() => calendar.offerRemoval([id]))}
        />
      )}
    </FormPage>
  )
}
