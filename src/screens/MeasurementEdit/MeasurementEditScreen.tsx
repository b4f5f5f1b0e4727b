import { carePlan, feverThresholdOf } from '@/entities/care-plan'
import {
  isRecentFever,
  measurements,
  MEASURES,
  unitOptions,
  usualUnit,
  type Measure,
  type Measurement,
} from '@/entities/measurement'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { isoOf, numberToText } from '@/shared/lib'
import { useLog, useServices, useSingle } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { FormPage, InstantField, Segments, TextField, useDialogs } from '@/shared/ui'
import { measurementRules, weightChoices } from './measurementForm'

export function MeasurementEditScreen({ route }: ScreenProps<'MeasurementEdit'>) {
  const measure: Measure = route.params.measure
  const { records, device } = useServices()
  const router = useRouter()
  const { ask } = useDialogs()
  const threshold = feverThresholdOf(useSingle(carePlan))
  const [id, entry] = useEdited(measurements, route.params.id, [`New ${measure}`, `Edit ${measure}`])
  const last = useLog(measurements, { parentIds: [measure], newest: 2 })?.findLast(each => each.id !== id)
  const suggestedUnit = last?.unit ?? usualUnit(measure)
  const callsForTeam = (reading: Omit<Measurement, 'id'>) => isRecentFever(reading, threshold, device.clock.now())

  const form = useForm({
    initial: {
      value: entry ? numberToText(entry.value) : '',
      unit: entry?.unit,
      recordedAt: entry?.recordedAt ?? isoOf(device.clock.now()),
      notes: entry?.notes ?? '',
    },
    rules: ({ values, now }) => measurementRules(measure, values.unit ?? suggestedUnit, now),
    async save(clean) {
      const choices = measure === 'weight' && weightChoices(clean, last)
      const unit = choices ? await ask({ title: 'Which unit do you mean?' }, choices) : clean.unit
      try {
        return unit && (await records.change(change => change.put(measurements, { ...clean, id, unit })))
      } catch (error) {
        // The call matters more than the record.
        if (callsForTeam(clean)) {
          router.push('CallTeam')
        }
        throw error
      }
    },
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label={MEASURES[measure].name} inputMode='decimal' {...form.field('value')} />
      <Segments
        label='Unit'
        options={unitOptions(measure)}
        {...form.field('unit')}
        value={form.values.unit ?? suggestedUnit}
      />
      <InstantField {...form.field('recordedAt')} />
      <TextField label='Notes' multiline {...form.field('notes')} />
      <SaveButton
        form={form}
        done={`${MEASURES[measure].name} saved`}
        onLeave={saved => (callsForTeam(saved) ? router.popTo('CallTeam') : router.goBack())}
      />
      {entry && (
        <DeleteButton
          form={form}
          question='Delete this entry?'
          done='Entry deleted'
          onDelete={() => records.remove(measurements, entry)}
        />
      )}
    </FormPage>
  )
}
