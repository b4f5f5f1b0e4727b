import { useMemo } from 'react'
import {
  builtInSymptomName,
  suggestsFever,
  symptomEntries,
  symptomName,
  symptomNames,
  useSymptomTypes,
  type SymptomEntry,
} from '@/entities/symptom'
import { CalendarButton } from '@/features/calendar-link'
import { DeleteEntryButton, EntryFields, SuggestingField } from '@/features/edit-entry'
import { callsForTemperature, FeverOffer, saveEntry, symptomEntryRules, useFeverOffer } from '@/features/log-symptom'
import { entryValues } from '@/shared/entries'
import { SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, FormPage } from '@/shared/ui'
import { SeveritySlider } from './SeveritySlider'

export function SymptomEntryEditScreen({ route: { params }, navigation }: ScreenProps<'SymptomEntryEdit'>) {
  const services = useServices()
  const types = useSymptomTypes()
  const offerForFever = useFeverOffer()
  const [id, saved] = useEdited(symptomEntries, params.id, [t('symptoms.newEntry'), t('symptoms.editEntry')])
  const type = types.find(each => each.id === (saved ?? params).symptomTypeId)
  const key = symptomNames.keys.find(each => each === params.symptomKey)

  const form = useForm({
    initial: {
      name: (type ? symptomName(type) : key && builtInSymptomName(key)) ?? '',
      severity: saved?.severity ?? 5,
      ...entryValues(saved),
    },
    rules: context => symptomEntryRules(context, saved),
    save: clean => saveEntry(services, id, clean),
  })
  const { name } = form.values
  const suggestions = useMemo(
    () =>
      symptomNames.suggest(
        sortBy(types, ({ inCheckIn }) => Number(!inCheckIn)),
        name,
      ),
    [types, name],
  )

  const handleAsk = async () => {
    const entry = await form.store()
    return entry && navigation.navigate('QuestionEdit', { symptomTypeId: entry.symptomTypeId })
  }

  const handleLeave = async (entry: SymptomEntry) => {
    const offers = !params.id && callsForTemperature(name, entry, services.device.clock.now())
    const hasLeft = offers ? await offerForFever('replace') : false
    return hasLeft || navigation.goBack()
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <SuggestingField label={t('common.name')} suggestions={suggestions} {...form.field('name')} />
      {suggestsFever(name) && <FeverOffer />}
      <SeveritySlider {...form.field('severity')} />
      <EntryFields form={form} saved={saved} />
      <SaveButton form={form} done={t('symptoms.saved')} onLeave={handleLeave} />
      <CalendarButton id={id} form={form} />
      <Button look='outlined' icon='message-circle' label={t('common.askQuestion')} onPress={handleAsk} />
      <DeleteEntryButton form={form} log={symptomEntries} saved={saved} />
    </FormPage>
  )
}
