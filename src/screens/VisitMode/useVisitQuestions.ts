import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useStore } from 'zustand'
import { questions } from '@/entities/question'
import { visits, type HeldVisit } from '@/entities/visit'
import { questionsOfVisit } from '@/features/hold-visit'
import { useRecords } from '@/shared/records'

/** A list up to this long is shown whole. */
const SHORT_LIST = 10
const FIRST_OF_LONG_LIST = 5

/**
 * The visit's questions, read again only when one is added or deleted, so that typing redraws one field and no row
 * vanishes while its answer is retyped. A long list comes a part at a time, which keeps Notes and Finish in reach.
 */
export function useVisitQuestions({ id, doctorId }: HeldVisit) {
  const records = useRecords()
  const stored = useStore(records.storeOf(questions), () => records.all(questions).length)
  const read = () => ({ stored, all: questionsOfVisit(records.all(questions), doctorId, records.get(visits, id)) })
  const [known, setKnown] = useState(read)
  if (useIsFocused() && known.stored !== stored) {
    setKnown(read())
  }

  const { all } = known
  const [firstIds] = useState(() => new Set(all.map(question => question.id)))
  const [listed, setListed] = useState(all.length > SHORT_LIST ? FIRST_OF_LONG_LIST : Infinity)
  const rows = all
    .map((question, index) => ({ question, number: index + 1 }))
    .filter(({ question, number }) => number <= listed || question.answer || !firstIds.has(question.id))
  return { rows, total: all.length, showMore: () => setListed(listed + SHORT_LIST) }
}
