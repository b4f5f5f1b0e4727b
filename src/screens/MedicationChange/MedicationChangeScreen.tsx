import { useState } from 'react'
import { AmountFields, describeDosing, medications, SchedulePreview, type Medication } from '@/entities/medication'
import { useCalendar } from '@/features/calendar-link'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { useAll, useRecord, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { DayField, FormPage, Note, OptionalDayField, Segments, Stack, Text } from '@/shared/ui'
import { changeRules, changeValues, kindsFor } from './changeForm'
import { ChangeList } from './ChangeList'
import { DelayFields } from './DelayFields'

const FROM_LABELS = { pause: 'First day without it', resume: 'First day back on it', dose: 'First day of the new dose' }

function ChangeForm({ medication }: { medication: Medication }) {
  const { records, device } = useServices()
  const calendar = useCalendar()
  const today = useToday()
  const all = useAll(medications)
  const kinds = kindsFor(medication, today)
  const [chosenKind, setKind] = useState<string>()
  const { value: kind } = kinds.find(({ value }) => value === chosenKind) ?? kinds[0]

  const form = useForm({
    initial: changeValues(medication, today),
    rules: context => changeRules({ ...context, kind, medication, all }),
    save: ({ changed }) =>
      records.change(change => changed.map(({ id, changes }) => change.patch(medications, id, { changes })?.id ?? id)),
  })
  const { values } = form
  const outcome = changeRules({ values, now: device.clock.now(), kind, medication, all }).safeParse(values).data

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Stack gap='xs'>
        <Text role='heading' variant='title'>
          {medication.name}
        </Text>
        <Note variant='body'>{describeDosing(medication, today)}</Note>
      </Stack>
      <Segments label='Change' options={kinds} value={kind} onChange={setKind} />
      {kind === 'dose' && <AmountFields form={form} />}
      {kind === 'delay' ? (
        <DelayFields form={form} medication={medication} />
      ) : (
        <DayField label={FROM_LABELS[kind]} hint='Earlier days stay as they were.' {...form.field('from')} />
      )}
      {kind === 'pause' && (
        <OptionalDayField
          label={FROM_LABELS.resume}
          hint='Leave empty if you do not know yet. A pause does not move later doses.'
          {...form.field('until')}
        />
      )}
      {outcome && <SchedulePreview regimen={outcome.changed[0]} on={outcome.from} />}
      <SaveButton form={{ ...form, dirty: true }} done='Change saved' onChanged={calendar.offerUpdate} />
      <ChangeList medication={medication} />
    </FormPage>
  )
}

export function MedicationChangeScreen({ route }: ScreenProps<'MedicationChange'>) {
  const medication = useRecord(medications, route.params.id)
  return medication && <ChangeForm medication={medication} />
}
