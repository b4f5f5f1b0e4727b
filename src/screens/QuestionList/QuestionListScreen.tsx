import { useMemo, useState } from 'react'
import { doctors, seenNext } from '@/entities/doctor'
import { forVisitWith, inAskingOrder, isFlagged, questions, type Question } from '@/entities/question'
import { useToday } from '@/shared/device'
import { countOf, dayOf, fold, formatDay, joinParts, listInWords, sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Chip, EmptyState, Note, SearchField, TabList } from '@/shared/ui'
import { NextVisitCard, useVisitsAhead } from './NextVisitCard'
import { QuestionCard } from './QuestionCard'

const PROMPT = 'Write down a question for your doctor'

function search(list: readonly Question[], query: string) {
  const words = fold(query).split(' ').filter(Boolean)
  const matches = (text: string) => words.every(word => text.includes(word))
  return words.length > 0 ? list.filter(({ text, answer = '' }) => matches(fold(`${text} ${answer}`))) : list
}

export function QuestionListScreen() {
  const router = useRouter()
  const today = useToday()
  const all = useAll(questions)
  const allDoctors = useAll(doctors)
  const ahead = useVisitsAhead()
  const [query, setQuery] = useState('')
  const [forNext, setForNext] = useState(false)

  const next = useMemo(() => {
    const appointments = seenNext(allDoctors, today)
    const list = forVisitWith(
      all,
      appointments.map(({ doctor }) => doctor.id),
    )
    const waiting = all.filter(isFlagged).length - list.length
    const names = listInWords(appointments.map(({ doctor }) => doctor.name))
    const whose = appointments[0]
      ? `For ${names} on ${formatDay(dayOf(appointments[0].at), 'full')}.`
      : 'No appointment is set, so these are all your flagged questions.'
    const others = waiting > 0 && `${countOf(waiting, 'more question waits', 'more questions wait')} for other visits.`
    return { list, note: joinParts([whose, others], ' ') }
  }, [all, allDoctors, today])

  const groups = useMemo(() => {
    const shown = search(forNext ? next.list : all, query)
    const open = inAskingOrder(shown.filter(({ status }) => status === 'open'))
    const answered = sortBy(
      shown.filter(({ status }) => status === 'answered'),
      ({ answeredAt = '' }) => answeredAt,
    ).reverse()
    return [
      { title: 'Open', aside: open.length, items: open },
      { title: 'Answered', aside: answered.length, items: answered },
    ]
  }, [all, next, forNext, query])

  const suggestions = (
    <Button
      look='plain'
      icon='list'
      label='Suggested questions'
      onPress={() => router.navigate('SuggestedQuestions')}
    />
  )

  return (
    <TabList
      addLabel='Add question'
      onAdd={() => router.navigate('QuestionEdit', {})}
      prompt={{ when: all.length + ahead.length === 0, icon: 'message-circle', title: PROMPT, more: suggestions }}
      header={
        <>
          {ahead.map(visit => (
            <NextVisitCard key={visit.doctor.id} {...visit} />
          ))}
          {all.length > 0 && (
            <>
              <SearchField label='Search questions' value={query} onChange={setQuery} />
              <Chip icon='filter' label='For next appointment' checked={forNext} onPress={() => setForNext(!forNext)} />
              <Note>{forNext && next.note}</Note>
            </>
          )}
        </>
      }
      groups={groups}
      firstRows={5}
      renderItem={question => <QuestionCard question={question} />}
      empty={
        <EmptyState icon='message-circle' title={all.length > 0 ? 'No questions match' : PROMPT}>
          {suggestions}
        </EmptyState>
      }
    />
  )
}
