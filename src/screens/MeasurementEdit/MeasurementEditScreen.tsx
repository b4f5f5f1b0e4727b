import { measurements, measureName, typedUnitOf, unitLabel, unitOptions, useLastUnit } from '@/entities/measurement'
import { DeleteEntryButton, EntryFields } from '@/features/edit-entry'
import { measurementRules, measurementValues, useSaveMeasurement, withUnit } from '@/features/log-measurement'
import { useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/routes'
import { Button, FormPage, NumberField, Segments, useToast } from '@/shared/ui'

export function MeasurementEditScreen({ route, navigation }: ScreenProps<'MeasurementEdit'>) {
  const { measure } = route.params
  const toast = useToast()
  const { save, callsForTeam } = useSaveMeasurement()
  const lastUnit = useLastUnit(measure)
  const [id, saved] = useEdited(measurements, route.params.id, [
    t(`measurements.log.${measure}`),
    t(`measurements.edit.${measure}`),
  ])
  const initial = measurementValues(saved)
  const unitOf = (values: typeof initial) => typedUnitOf(measure, values.value) ?? values.unit ?? lastUnit

  const form = useForm({
    initial,
    rules: ({ values, now }) =>
      measurementRules(measure, { values: { ...values, unit: unitOf(values) }, now }, saved).transform(entry => ({
        entry: { ...entry, id },
        typed: values.value,
      })),
    save: ({ entry, typed }) => save(entry, typed),
  })

  // A fever gets no green notice: what follows is a warning.
  const handleSave = async () => {
    const entry = await form.store()
    if (entry && callsForTeam(entry)) {
      toast.hide()
      form.leave(() => navigation.popTo('CallTeam'))
    } else if (entry) {
      toast.show(t(`measurements.saved.${measure}`))
      form.leave()
    }
  }

  const unit = unitOf(form.values)
  const units = unitOptions(measure)
  const hasTwoParts = unit === 'st' || unit === 'mmHg'
  const hint = units.length === 1 ? t('measurements.inUnit', { unit: unitLabel(unit) }) : undefined

  return (
    <FormPage failedChecks={form.failedChecks}>
      <NumberField
        label={hasTwoParts ? t(`measurements.first.${unit}`) : measureName(measure)}
        hint={hasTwoParts ? undefined : hint}
        {...form.field('value')}
      />
      {hasTwoParts && <NumberField label={t(`measurements.second.${unit}`)} hint={hint} {...form.field('second')} />}
      {units.length > 1 && (
        <Segments
          label={t('measurements.unit')}
          options={units}
          value={unit}
          onChange={picked => form.set(values => withUnit(measure, values, picked))}
        />
      )}
      <EntryFields form={form} saved={saved} />
      <Button label={t('common.save')} busy={form.saving} onPress={handleSave} />
      <DeleteEntryButton form={form} log={measurements} saved={saved} />
    </FormPage>
  )
}
