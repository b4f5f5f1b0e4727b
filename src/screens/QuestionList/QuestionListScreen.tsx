import { useIsFocused } from '@react-navigation/native'
import { memo, useMemo, useState } from 'react'
import { appointments } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { medications } from '@/entities/medication'
import { forVisitWith, inAskingOrder, questions, type Question } from '@/entities/question'
import { symptomTypes } from '@/entities/symptom'
import { visits, type Visit } from '@/entities/visit'
import { visitsAhead } from '@/features/hold-visit'
import { forNextAppointment, searchQuestions } from '@/features/write-question'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Chip, EmptyState, Note, Row, TabList } from '@/shared/ui'
import { NextVisitCard } from './NextVisitCard'
import { QuestionCard } from './QuestionCard'
import { QuestionSearch } from './QuestionSearch'

interface QuestionListProps {
  all: readonly Question[]
  allVisits: readonly Visit[]
  covered: boolean
}

function QuestionList({ all, allVisits }: QuestionListProps) {
  const router = useRouter()
  const today = useToday()
  const [allDoctors, booked] = [useAll(doctors), useAll(appointments)]
  const anythingToPrint = useAll(medications).length + useAll(symptomTypes).length > 0
  const [query, setQuery] = useState('')
  const [forNext, setForNext] = useState(false)
  const ahead = useMemo(() => visitsAhead(booked, allVisits, today), [booked, allVisits, today])
  const inOrder = useMemo(
    () => [
      ...inAskingOrder(all.filter(({ status }) => status === 'open')),
      ...sortBy(
        all.filter(({ status }) => status === 'answered'),
        ({ answeredAt = '' }) => answeredAt,
      ).reverse(),
    ],
    [all],
  )

  const next = forNext && forNextAppointment(inOrder, { appointments: booked, doctors: allDoctors, today })
  const shown = searchQuestions(next ? next.list : inOrder, query, allDoctors)
  const groups = (['open', 'answered'] as const).map(group => {
    const items = shown.filter(({ status }) => status === group)
    return { title: t(`questions.status.${group}`), aside: items.length, items }
  })

  const suggestions = (
    <Button
      look='plain'
      icon='list'
      label={t('questions.suggested')}
      onPress={() => router.navigate('SuggestedQuestions')}
    />
  )

  return (
    <TabList
      addLabel={t('questions.add')}
      onAdd={() => router.navigate('QuestionEdit', {})}
      prompt={{
        when: all.length + ahead.length === 0,
        icon: 'message-circle',
        title: t('questions.prompt'),
        more: (
          <>
            {suggestions}
            {anythingToPrint && (
              <Button
                look='plain'
                icon='printer'
                label={t('visits.sheet')}
                onPress={() => router.navigate('VisitSheet', {})}
              />
            )}
          </>
        ),
      }}
      header={
        <>
          {ahead.map(visit => (
            <NextVisitCard
              key={visit.booking?.id ?? visit.begun?.id}
              {...visit}
              toAsk={forVisitWith(all, [visit.doctorId]).length}
            />
          ))}
          {all.length > 0 && (
            <>
              <QuestionSearch onSearch={setQuery} />
              <Row wrap>
                <Chip
                  icon='filter'
                  label={t('questions.forNext')}
                  checked={forNext}
                  onPress={() => setForNext(!forNext)}
                />
                {ahead.every(({ booking, begun }) => !booking && begun?.day !== today) && (
                  <Chip icon='printer' label={t('visits.sheet')} onPress={() => router.navigate('VisitSheet', {})} />
                )}
              </Row>
              <Note>{next && next.note}</Note>
            </>
          )}
        </>
      }
      groups={groups}
      firstRows={5}
      renderItem={question => <QuestionCard question={question} />}
      empty={
        <EmptyState icon='message-circle' title={t(all.length > 0 ? 'questions.noMatch' : 'questions.prompt')}>
          {suggestions}
        </EmptyState>
      }
    />
  )
}

/** A visit saves at every keystroke. The list beneath it catches up when it is shown again. */
const RestingList = memo(QuestionList, (_, { covered }) => covered)

export function QuestionListScreen() {
  return <RestingList all={useAll(questions)} allVisits={useAll(visits)} covered={!useIsFocused()} />
}
