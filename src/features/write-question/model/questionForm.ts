import * as z from 'zod'
import { answerDay, newQuestion, QUESTION_LIMITS, questions, withAnswer, type Question } from '@/entities/question'
import { typeNamed } from '@/entities/symptom'
import { answerTo, putVisit, visitInProgress, visits, withFiled, type HeldVisit } from '@/entities/visit'
import { t } from '@/shared/i18n'
import { dayOf, instantAt, stampAt, timeOf, typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

export function questionValues(question: Partial<Question>) {
  return {
    text: question.text ?? '',
    doctorId: question.doctorId,
    guideId: question.guideId,
    linkedSymptomTypeIds: question.linkedSymptomTypeIds ?? [],
    linkedMedicationIds: question.linkedMedicationIds ?? [],
    forNextAppointment: question.forNextAppointment ?? true,
    answer: question.answer ?? '',
    /** Nothing until the user picks a date. */
    answeredOn: undefined as string | undefined,
    /** The name of a symptom to link, whose record is made at Save if there is none. */
    newSymptom: undefined as string | undefined,
  }
}

export function questionRules({ values, now }: { values: ReturnType<typeof questionValues>; now: number }) {
  return z.object({
    text: typed.text(QUESTION_LIMITS.text, t('questions.enterText')),
    doctorId: z.string().optional(),
    guideId: z.string().optional(),
    linkedSymptomTypeIds: z.array(z.string()),
    linkedMedicationIds: z.array(z.string()),
    newSymptom: z.string().optional(),
    forNextAppointment: z.boolean(),
    answer: typed.optionalText(QUESTION_LIMITS.answer),
    answeredOn: values.answer.trim() ? typed.optionalPastDay(now) : z.string().optional(),
  })
}

/** An answer is filed in the visit given, or else in a visit of today that is still open and already holds it. */
export function saveQuestion(
  { records, device }: Services,
  id: string,
  {
    answer,
    answeredOn,
    newSymptom,
    visit: held,
    ...fields
  }: z.infer<ReturnType<typeof questionRules>> & { visit?: HeldVisit },
) {
  const now = device.clock.now()
  return records.change(change => {
    const before = change.get(questions, id) ?? newQuestion(id, fields.text, now)
    const stamp = answeredOn && answeredOn !== answerDay(before) && stampAt(instantAt(answeredOn, timeOf(now)))
    const redated = stamp && { answeredAt: stamp.at, answeredOffset: stamp.offset }
    const added = newSymptom ? [typeNamed(change, newSymptom, now).id] : []
    const linkedSymptomTypeIds = [...new Set([...fields.linkedSymptomTypeIds, ...added])]
    const saved = change.put(
      questions,
      withAnswer({ ...before, ...fields, ...redated, linkedSymptomTypeIds }, answer, now),
    )
    const visit = held
      ? visitInProgress(change, held, now)
      : change.all(visits).find(each => !each.finished && each.day === dayOf(now) && answerTo(each, id))
    if (visit) {
      putVisit(change, withFiled(visit, saved))
    }
    return saved
  })
}
