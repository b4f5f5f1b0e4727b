import { useState } from 'react'
import { doctors, type Doctor } from '@/entities/doctor'
import { QUESTION_LIMITS, questions } from '@/entities/question'
import { openVisitWith, VISIT_NOTES_LIMIT, visits } from '@/entities/visit'
import { questionsOfVisit, saveAnswer, saveVisitNotes } from '@/features/hold-visit'
import { useLeaveGuard } from '@/shared/forms'
import { ExplainedError } from '@/shared/lib'
import { useAll, useRecord, useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Button, FormPage, Note, Stack, Text } from '@/shared/ui'
import { LiveField } from './LiveField'
import { VisitQuestion } from './VisitQuestion'

function VisitWith({ doctor }: { doctor: Doctor }) {
  const services = useServices()
  const router = useRouter()
  const doctorId = doctor.id
  const visit = openVisitWith(useAll(visits), doctorId)
  const list = questionsOfVisit(useAll(questions), doctorId, visit)
  const [failed, setFailed] = useState<Record<string, boolean>>({})
  const unsaved = Object.values(failed).some(Boolean)
  useLeaveGuard(unsaved)

  const watch = (name: string) => (failure: boolean) =>
    setFailed(before => (Boolean(before[name]) === failure ? before : { ...before, [name]: failure }))

  const handleFinish = () => {
    if (unsaved) {
      throw new ExplainedError('Something above is not saved yet. See the message under it.')
    }
    router.navigate('VisitFinish', { doctorId })
  }

  return (
    <FormPage>
      <Stack gap='xs'>
        <Text role='heading' variant='title'>
          {doctor.name}
        </Text>
        <Note variant='body'>Everything is saved as you type.</Note>
      </Stack>
      {list.map((question, index) => (
        <VisitQuestion key={question.id} question={question} place={`Question ${index + 1} of ${list.length}`}>
          <LiveField
            label='Answer'
            spoken={`Answer ${index + 1}`}
            initial={question.answer}
            limit={QUESTION_LIMITS.answer}
            onSave={text => saveAnswer(services, doctor, { id: question.id, text })}
            onOutcome={watch(question.id)}
          />
        </VisitQuestion>
      ))}
      <Button
        look='outlined'
        icon='plus'
        label='Add question'
        onPress={() => router.navigate('QuestionEdit', { doctorId })}
      />
      <LiveField
        label='Notes'
        initial={visit?.notes}
        limit={VISIT_NOTES_LIMIT}
        onSave={text => saveVisitNotes(services, doctor, text)}
        onOutcome={watch('notes')}
      />
      <Button large label='Finish visit' onPress={handleFinish} />
    </FormPage>
  )
}

export function VisitModeScreen({ route }: ScreenProps<'VisitMode'>) {
  const doctor = useRecord(doctors, route.params.doctorId)
  return doctor && <VisitWith doctor={doctor} />
}
