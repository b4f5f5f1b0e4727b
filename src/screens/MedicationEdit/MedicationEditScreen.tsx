import { useEffect, useMemo } from 'react'
import { DoctorField } from '@/entities/doctor'
import { medications, planOf, prescriptionOn, usePlan, usePlanContext } from '@/entities/medication'
import { CalendarButton } from '@/features/calendar-link'
import {
  blankValues,
  changesDoses,
  closeDraft,
  DeleteMedicationButton,
  dosingRules,
  medicationDrafts,
  medicationRules,
  medicationValues,
  newMedication,
  saveDraft,
  saveMedication,
  ScheduleFields,
  useDosingQuestions,
  withDosing,
  type Dosing,
  type MedicationValues,
  type Takeover,
} from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { instantAt } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, FormPage, TextField } from '@/shared/ui'
import { DateFields } from './DateFields'
import { DetailFields } from './DetailFields'
import { PhotoField } from './PhotoField'

export function MedicationEditScreen({ route: { params }, navigation }: ScreenProps<'MedicationEdit'>) {
  const services = useServices()
  const today = useToday()
  const context = usePlanContext()
  const { askTakeover, confirmInstructions, confirmSchedule } = useDosingQuestions()
  const [id] = useEdited(medications, params.id, [t('medications.new'), t('medications.edit')])
  const plan = usePlan(id)

  const outcomeOf = useMemo(
    () => (dosing: Dosing, takeover?: Takeover) =>
      planOf(
        plan ? withDosing(plan, dosing, { today, takeover }) : newMedication(id, dosing, instantAt(today, '12:00')),
        context,
      ),
    [plan, id, today, context],
  )

  const form = useForm({
    initial: plan ? medicationValues(plan, today) : blankValues(params.courseId),
    draft: services.records.get(medicationDrafts, id)?.values,
    rules: ({ values }) =>
      medicationRules(values, context.courses, plan && prescriptionOn(plan, today).countsFrom !== undefined),
    async save(clean) {
      const answer = (await confirmInstructions(plan, clean.dosing)) && (await askTakeover(plan, clean.dosing))
      const unchanged = plan && !changesDoses(plan, clean.dosing, today)
      const agreed =
        answer &&
        (unchanged || (await confirmSchedule(outcomeOf(clean.dosing, answer.takeover), answer.takeover?.from)))
      return agreed ? saveMedication(services, id, { ...clean, ...answer }) : undefined
    },
  })

  // Typing a name or a note does not work the schedule out again.
  const { lines, courseId, startDate, stopDate } = form.values
  const preview = useMemo(() => {
    const values: MedicationValues = { ...blankValues(), lines, courseId, startDate, stopDate }
    const dosing = dosingRules(values, context.courses).safeParse(values).data
    return dosing && outcomeOf(dosing)
  }, [lines, courseId, startDate, stopDate, context, outcomeOf])

  useEffect(
    () => () => {
      closeDraft(services, id)
    },
    [services, id],
  )

  /** For a save that leaves the form open. The calendar sheet may add times, and a change may apply only later. */
  const showSaved = () => {
    const saved = services.records.get(medications, id)
    return saved && form.reload(medicationValues(planOf(saved, context), today))
  }

  const handleAsk = async () => {
    const saved = await form.store()
    if (saved) {
      showSaved()
      navigation.navigate('QuestionEdit', { medicationId: id, doctorId: saved.doctorId })
    }
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label={t('common.name')} autoCorrect={false} autoFocus={!params.id} {...form.field('name')} />
      <ScheduleFields form={form} plan={preview} on={today} />
      <DetailFields form={form} />
      <DoctorField label={t('medications.doctor')} {...form.field('doctorId')} />
      <DateFields form={form} plan={preview} />
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      <PhotoField id={id} form={form} />
      <SaveButton form={form} done={t('medications.saved')} />
      <CalendarButton
        id={id}
        form={form}
        beforeLeaving={() => saveDraft(services, id, form.values)}
        onDone={showSaved}
      />
      <Button look='outlined' icon='message-circle' label={t('common.askQuestion')} onPress={handleAsk} />
      {plan && <DeleteMedicationButton id={id} leave={() => form.leave(() => navigation.pop(params.id ? 2 : 1))} />}
    </FormPage>
  )
}
