import { DoctorField } from '@/entities/doctor'
import { useGuideTitle } from '@/entities/guide'
import { answerDay, questions } from '@/entities/question'
import { builtInSymptomName, type SymptomKey } from '@/entities/symptom'
import { answerTo, newestFirst, visits } from '@/entities/visit'
import { CalendarButton } from '@/features/calendar-link'
import { AskAgain, deleteQuestion, questionRules, questionValues, saveQuestion } from '@/features/write-question'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Card, Chip, DayField, Fact, FormPage, MultiPickerField, SwitchRow, TextField } from '@/shared/ui'
import { useLinkOptions } from './useLinkOptions'

export function QuestionEditScreen({ route: { params }, navigation }: ScreenProps<'QuestionEdit'>) {
  const services = useServices()
  const today = useToday()
  const options = useLinkOptions()
  const [id, question] = useEdited(questions, params.id, [t('questions.new'), t('questions.edit')])
  const { symptomTypeId, symptomKey, medicationId, visit } = params

  const form = useForm({
    initial: {
      ...questionValues(
        question ?? {
          ...params,
          linkedSymptomTypeIds: symptomTypeId ? [symptomTypeId] : [],
          linkedMedicationIds: medicationId ? [medicationId] : [],
        },
      ),
      newSymptom: symptomKey && builtInSymptomName(symptomKey as SymptomKey),
    },
    rules: questionRules,
    save: clean => saveQuestion(services, id, { ...clean, visit }),
  })
  const { guideId, doctorId, newSymptom, answer, answeredOn = (question && answerDay(question)) ?? today } = form.values
  const guideTitle = useGuideTitle(guideId)
  const blank = !question && !guideId && !symptomTypeId && !symptomKey && !medicationId
  const askedAt = newestFirst(useAll(visits).filter(each => answerTo(each, id)?.answer))

  return (
    <FormPage failedChecks={form.failedChecks}>
      {blank && (
        <Chip
          icon='list'
          label={t('questions.suggested')}
          onPress={() => navigation.replace('SuggestedQuestions', { doctorId })}
        />
      )}
      {guideId && guideTitle ? (
        <Chip icon='book-open' label={guideTitle} onPress={() => navigation.navigate('GuideDetail', { guideId })} />
      ) : null}
      {newSymptom ? (
        <Chip
          icon='x'
          label={newSymptom}
          aria-label={t('common.removeItem', { item: newSymptom })}
          onPress={() => form.set({ newSymptom: undefined })}
        />
      ) : null}
      <TextField label={t('questions.question')} multiline {...form.field('text')} />
      <DoctorField label={t('doctors.doctor')} {...form.field('doctorId')} />
      <MultiPickerField
        label={t('questions.linkedSymptoms')}
        options={options.symptoms}
        whenEmpty={t('questions.noSymptoms')}
        {...form.field('linkedSymptomTypeIds')}
      />
      <MultiPickerField
        label={t('questions.linkedMedications')}
        options={options.medications}
        whenEmpty={t('questions.noMedications')}
        {...form.field('linkedMedicationIds')}
      />
      <TextField label={t('questions.answer')} multiline {...form.field('answer')} />
      {askedAt
        .filter(each => answerTo(each, id)?.answer !== answer)
        .map(each => (
          <Card key={each.id}>
            <Fact label={t('questions.answerAtVisit', { name: each.doctorName, day: formatDay(each.day) })}>
              {answerTo(each, id)?.answer}
            </Fact>
          </Card>
        ))}
      {answer.trim() ? (
        <DayField label={t('questions.answerDate')} {...form.field('answeredOn')} value={answeredOn} />
      ) : (
        <SwitchRow label={t('questions.forNext')} {...form.field('forNextAppointment')} />
      )}
      {question?.answer && !form.dirty ? <AskAgain wording={question} /> : null}
      <SaveButton form={form} done={t('questions.saved')} />
      <CalendarButton id={id} form={form} />
      {question && (
        <DeleteButton
          form={form}
          question={t('questions.deleteQuestion')}
          message={askedAt.length > 0 ? t('questions.visitsKeepIt') : undefined}
          done={t('questions.deleted')}
          onDelete={() => deleteQuestion(services, question)}
        />
      )}
    </FormPage>
  )
}
