import * as z from 'zod'
import { newQuestion, QUESTION_LIMITS, questions, withAnswer, type Question } from '@/entities/question'
import { dayOf, instantAt, isoOf, timeOf, typed } from '@/shared/lib'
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
    answeredOn: question.answeredAt && dayOf(question.answeredAt),
  }
}

export function questionRules({ values, now }: { values: ReturnType<typeof questionValues>; now: number }) {
  return z.object({
    text: typed.text(QUESTION_LIMITS.text, 'Write your question.'),
    doctorId: z.string().optional(),
    guideId: z.string().optional(),
    linkedSymptomTypeIds: z.array(z.string()),
    linkedMedicationIds: z.array(z.string()),
    forNextAppointment: z.boolean(),
    answer: typed.optionalText(QUESTION_LIMITS.answer),
    answeredOn: values.answer.trim() ? typed.optionalPastDay(now) : z.string().optional(),
  })
}

export function saveQuestion(
  { records, device }: Services,
  id: string,
  form: z.infer<ReturnType<typeof questionRules>>,
) {
  const { answer, answeredOn, ...fields } = form
  const now = device.clock.now()
  return records.change(change => {
    const before = change.get(questions, id) ?? newQuestion(id, fields.text, now)
    const redated = answeredOn && answeredOn !== dayOf(before.answeredAt ?? now)
    const answeredAt = redated ? isoOf(instantAt(answeredOn, timeOf(now))) : before.answeredAt
    return change.put(questions, withAnswer({ ...before, ...fields, answeredAt }, answer, now))
  })
}
