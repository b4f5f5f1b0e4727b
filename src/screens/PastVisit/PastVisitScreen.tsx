import * as z from 'zod'
import { inAskingOrder, questions } from '@/entities/question'
import { VISIT_NOTES_LIMIT, visits } from '@/entities/visit'
import { DeleteButton, SaveButton, useForm } from '@/shared/forms'
import { formatDay, typed } from '@/shared/lib'
import { useAll, useRecord, useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, HeroCard, RecordCard, Text, TextField } from '@/shared/ui'

export function PastVisitScreen({ route, navigation }: ScreenProps<'PastVisit'>) {
  const records = useRecords()
  const visit = useRecord(visits, route.params.id)
  const asked = inAskingOrder(useAll(questions).filter(({ id }) => visit?.questionIds.includes(id)))

  const form = useForm({
    initial: { notes: visit?.notes ?? '' },
    rules: () => z.object({ notes: typed.optionalText(VISIT_NOTES_LIMIT) }),
    save: clean => records.change(change => change.patch(visits, route.params.id, clean)),
  })

  return (
    visit && (
      <FormPage failedChecks={form.failedChecks}>
        <HeroCard icon='user' title={visit.doctorName} subtitle={formatDay(visit.day, 'full')} />
        {asked.map(({ id, text, answer = 'No answer' }) => (
          <RecordCard key={id} onPress={() => navigation.navigate('QuestionEdit', { id })}>
            <Text variant='strong'>{text}</Text>
            <Text>{answer}</Text>
          </RecordCard>
        ))}
        <TextField label='Notes' multiline {...form.field('notes')} />
        {form.dirty && <SaveButton form={form} done='Notes saved' />}
        <DeleteButton
          form={form}
          question='Delete this visit?'
          done='Visit deleted'
          message='Its notes are deleted. Its questions and answers are kept.'
          onDelete={() => records.remove(visits, visit)}
        />
      </FormPage>
    )
  )
}
