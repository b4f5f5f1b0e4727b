import { useCallback, useState } from 'react'
import { doctors } from '@/entities/doctor'
import { openVisitOn, VISIT_NOTES_LIMIT, visits, type HeldVisit } from '@/entities/visit'
import { deleteVisit, saveVisitNotes } from '@/features/hold-visit'
import { useToday } from '@/shared/device'
import { useLeaveGuard } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { ExplainedError, formatDay, joinParts, newId } from '@/shared/lib'
import { useRecord, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, FormPage, Note, Stack, Text, useDialogs, useToast } from '@/shared/ui'
import { LiveField } from './LiveField'
import { useVisitQuestions } from './useVisitQuestions'
import { VisitQuestion } from './VisitQuestion'

function DiscardButton({ id, onDiscarded }: { id: string; onDiscarded(): void }) {
  const services = useServices()
  const toast = useToast()
  const { confirm } = useDialogs()

  const handlePress = async () => {
    if (
      await confirm({
        title: t('visits.discardQuestion'),
        message: t('visits.deleteMessage'),
        yes: t('common.discard'),
        danger: true,
      })
    ) {
      await deleteVisit(services, id)
      toast.show(t('visits.discarded'))
      onDiscarded()
    }
  }

  return (
    useRecord(visits, id) && (
      <Button look='plain' tone='danger' icon='trash-2' label={t('visits.discard')} onPress={handlePress} />
    )
  )
}

export function VisitModeScreen({ route: { params }, navigation }: ScreenProps<'VisitMode'>) {
  const services = useServices()
  const { records } = services
  const today = useToday()
  const { doctorId } = params
  const doctor = useRecord(doctors, doctorId)
  const [begun] = useState(
    () => records.get(visits, params.id) ?? openVisitOn(records.all(visits), doctorId, params.day ?? today),
  )
  const [held] = useState<HeldVisit>(() => ({ id: begun?.id ?? newId(), doctorId, day: begun?.day ?? params.day }))
  const { rows, total, showMore } = useVisitQuestions(held)
  const [failed, setFailed] = useState<Record<string, boolean>>({})
  const unsaved = Object.values(failed).some(Boolean)
  const leaving = useLeaveGuard(unsaved)

  const handleOutcome = useCallback(
    (name: string, failure: boolean) =>
      setFailed(before => (Boolean(before[name]) === failure ? before : { ...before, [name]: failure })),
    [],
  )

  const handleFinish = () => {
    if (unsaved) {
      throw new ExplainedError(t('visits.notSavedYet'))
    }
    navigation.navigate('VisitFinish', held)
  }

  const handleDiscarded = () => {
    leaving.current = true
    navigation.goBack()
  }

  return (
    <FormPage>
      <Stack gap='xs'>
        <Text role='heading' variant='title'>
          {doctor?.name}
        </Text>
        <Note variant='body'>{joinParts([formatDay(held.day ?? today, 'long'), t('visits.savedAsTyped')], '\n')}</Note>
      </Stack>
      {rows.map(row => (
        <VisitQuestion key={row.question.id} {...row} held={held} total={total} onOutcome={handleOutcome} />
      ))}
      {total > rows.length && (
        <Button
          look='plain'
          icon='chevron-down'
          label={t('visits.more', { count: total - rows.length })}
          onPress={showMore}
        />
      )}
      <Button
        look='outlined'
        icon='plus'
        label={t('questions.add')}
        onPress={() => navigation.navigate('QuestionEdit', { doctorId, visit: held })}
      />
      <LiveField
        label={t('common.notes')}
        initial={begun?.notes}
        limit={VISIT_NOTES_LIMIT}
        onSave={text => saveVisitNotes(services, held, text)}
        onOutcome={failure => handleOutcome('notes', failure)}
      />
      <Button large label={t('visits.finish')} onPress={handleFinish} />
      <DiscardButton id={held.id} onDiscarded={handleDiscarded} />
    </FormPage>
  )
}
