import { DoctorField } from '@/entities/doctor'
import { useGuideTitle } from '@/entities/guide'
import { describeDosing, isStopped, usePlans } from '@/entities/medication'
import { questions } from '@/entities/question'
import { useSymptomTypes } from '@/entities/symptom'
import { CalendarButton, useCalendar } from '@/features/calendar-link'
import { questionRules, questionValues, saveQuestion } from '@/features/write-question'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { sortBy } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Chip, DayField, FormPage, MultiPickerField, SwitchRow, TextField } from '@/shared/ui'

export function QuestionEditScreen({ route: { params }, navigation }: ScreenProps<'QuestionEdit'>) {
  const services = useServices()
  const calendar = useCalendar()
  const today = useToday()
  const [id, question] = useEdited(questions, params.id, ['New question', 'Edit question'])
  const { symptomTypeId, medicationId } = params

  const form = useForm({
    initial: questionValues(
      question ?? {
        ...params,
        linkedSymptomTypeIds: symptomTypeId ? [symptomTypeId] : [],
        linkedMedicationIds: medicationId ? [medicationId] : [],
      },
    ),
    rules: questionRules,
    save: clean => saveQuestion(services, id, clean),
  })
  const { guideId, answer, answeredOn = today } = form.values
  const guideTitle = useGuideTitle(guideId)
  const blank = !question && !guideId && !symptomTypeId && !medicationId

  const symptomOptions = useSymptomTypes().map(type => ({ value: type.id, label: type.name }))
  const medicationOptions = sortBy(usePlans(), each => Number(isStopped(each, today))).map(each => ({
    value: each.id,
    label: each.medication.name,
    detail: isStopped(each, today) ? 'Stopped' : describeDosing(each, today),
  }))

  return (
    <FormPage failedChecks={form.failedChecks}>
      {blank && (
        <Chip icon='list' label='Suggested questions' onPress={() => navigation.replace('SuggestedQuestions')} />
      )}
      {guideId && guideTitle ? (
        <Chip icon='book-open' label={guideTitle} onPress={() => navigation.navigate('GuideDetail', { guideId })} />
      ) : null}
      <TextField label='Question' multiline {...form.field('text')} />
      <DoctorField label='Doctor' {...form.field('doctorId')} />
      <MultiPickerField
        label='Linked symptoms'
        options={symptomOptions}
        whenEmpty='Symptoms that you log will be listed here.'
        {...form.field('linkedSymptomTypeIds')}
      />
      <MultiPickerField
        label='Linked medications'
        options={medicationOptions}
        whenEmpty='Medications that you add will be listed here.'
        {...form.field('linkedMedicationIds')}
      />
      <TextField label='Answer' multiline {...form.field('answer')} />
      {answer.trim() ? (
        <DayField label='Answer date' {...form.field('answeredOn')} value={answeredOn} />
      ) : (
        <SwitchRow label='For next appointment' {...form.field('forNextAppointment')} />
      )}
      <SaveButton form={form} done='Question saved' onChanged={() => calendar.offerUpdate([id])} />
      <CalendarButton id={id} form={form} />
      {question && (
        <DeleteButton
          form={form}
          question='Delete this question?'
          done='Question deleted'
          onDelete={() => services.records.remove(questions, question).then(() => calendar.offerRemoval([id]))}
        />
      )}
    </FormPage>
  )
}
