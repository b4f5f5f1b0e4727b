import { forVisitWith, inAskingOrder, questions, withAnswer, type Question } from '@/entities/question'
import { answerTo, putVisit, visitInProgress, withFiled, type HeldVisit, type Visit } from '@/entities/visit'
import type { Services } from '@/shared/records'

/** Only its id and text are left of one that was deleted after it was answered. */
export type AskedQuestion = Pick<Question, 'id' | 'text'> & Partial<Question>

/** Those still to ask and those answered so far, each with this visit's answer, in an order that answering keeps. */
export function questionsOfVisit(
  all: readonly Question[],
  doctorId: string,
  visit: Visit | undefined,
): AskedQuestion[] {
  const filed = visit?.answers ?? []
  const ids = new Set([
    ...forVisitWith(all, [doctorId]).map(({ id }) => id),
    ...filed.map(({ questionId }) => questionId),
  ])
  const living = inAskingOrder(all.filter(({ id }) => ids.has(id)))
  const deleted = filed
    .filter(({ questionId }) => !living.some(({ id }) => id === questionId))
    .map(({ questionId, question }) => ({ id: questionId, text: question }))
  return [...living, ...deleted].map(question => ({ ...question, answer: answerTo(visit, question.id)?.answer }))
}

/** The question takes the answer too, unless it has since been given another. */
export function saveAnswer({ records, device }: Services, held: HeldVisit, { id, text }: { id: string; text: string }) {
  const now = device.clock.now()
  return records.change(change => {
    const visit = visitInProgress(change, held, now)
    const [question, filed] = [change.get(questions, id), answerTo(visit, id)]
    const asked = question?.text ?? filed?.question
    if (question && (!filed || question.answer === filed.answer)) {
      change.put(questions, withAnswer(question, text, now))
    }
    if (asked) {
      putVisit(change, withFiled(visit, { id, text: asked, answer: text }))
    }
  })
}

export function saveVisitNotes({ records, device }: Services, held: HeldVisit, text: string) {
  return records.change(change =>
    putVisit(change, { ...visitInProgress(change, held, device.clock.now()), notes: text.trim() ? text : undefined }),
  )
}
