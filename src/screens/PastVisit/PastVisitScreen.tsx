import { questions } from '@/entities/question'
import { visits, type FiledAnswer, type Visit } from '@/entities/visit'
import { correctionRules, correctVisit, deleteVisit } from '@/features/hold-visit'
import { AskAgain } from '@/features/write-question'
import { DeleteButton, SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useRecord, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Card, DayField, FormPage, HeroCard, Note, Text, TextField } from '@/shared/ui'

function AnswerCard({ filed, doctorId }: { filed: FiledAnswer; doctorId: string | undefined }) {
  const { questionId, question: text, answer, writtenOn } = filed
  return (
    <Card testID='visit-answer'>
      <Text variant='strong'>{text}</Text>
      {answer ? <Text>{answer}</Text> : <Note>{t('visits.answerLost')}</Note>}
      <Note>{writtenOn && t('visits.writtenLater', { day: formatDay(writtenOn) })}</Note>
      <AskAgain wording={{ ...useRecord(questions, questionId), text, doctorId }} />
    </Card>
  )
}

function PastVisit({ visit: { id, day, notes = '', doctorId, doctorName, answers } }: { visit: Visit }) {
  const services = useServices()
  const form = useForm({
    initial: { day, notes },
    rules: correctionRules,
    save: clean => correctVisit(services, id, clean),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <HeroCard icon='user' title={doctorName} subtitle={formatDay(day, 'full')} />
      {answers.map(filed => (
        <AnswerCard key={filed.questionId} filed={filed} doctorId={doctorId} />
      ))}
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      <DayField label={t('visits.date')} {...form.field('day')} />
      {form.dirty && <SaveButton form={form} done={t('visits.saved')} />}
      <DeleteButton
        form={form}
        question={t('visits.deleteQuestion')}
        done={t('visits.deleted')}
        message={t('visits.deleteMessage')}
        onDelete={() => deleteVisit(services, id)}
      />
    </FormPage>
  )
}

export function PastVisitScreen({ route }: ScreenProps<'PastVisit'>) {
  const visit = useRecord(visits, route.params.id)
  return visit && <PastVisit visit={visit} />
}
