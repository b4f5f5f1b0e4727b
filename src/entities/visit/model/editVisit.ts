import { doctors } from '@/entities/doctor/@x/visit'
import { t } from '@/shared/i18n'
import { dayOf, ExplainedError } from '@/shared/lib'
import type { Change } from '@/shared/records'
import type { StackParams } from '@/shared/routes'
import { answerTo, visits, type FiledAnswer, type Visit } from './visit'

/** Names the visit that is being held, as its screens pass it on. */
export type HeldVisit = StackParams['VisitFinish']

/** The visit that is being held, stored yet or not. A finished one takes no more answers. */
export function visitInProgress(change: Change, { id, doctorId, day }: HeldVisit, now: number): Visit {
  const doctor = change.get(doctors, doctorId)
  const visit =
    change.get(visits, id) ??
    (doctor && { id, doctorId, doctorName: doctor.name, day: day ?? dayOf(now), finished: false, answers: [] })
  if (!visit || visit.finished) {
    throw new ExplainedError(t('visits.alreadyFinished'))
  }
  return visit
}

/** A visit is stored only while something is typed in it, so that a look or a stray letter leaves nothing behind. */
export function putVisit(change: Change, visit: Visit) {
  if (visit.notes || visit.answers.length > 0) {
    change.put(visits, visit)
  } else if (change.get(visits, visit.id)) {
    change.remove(visits, visit)
  }
}

/** The visit with its copy of a question brought up to date. With no answer, the copy goes. */
export function withFiled(visit: Visit, { id, text, answer }: { id: string; text: string; answer?: string }): Visit {
  const filed: FiledAnswer[] = answer?.trim() ? [{ questionId: id, question: text, answer }] : []
  const before = answerTo(visit, id)
  return {
    ...visit,
    answers: before ? visit.answers.flatMap(each => (each === before ? filed : each)) : [...visit.answers, ...filed],
  }
}
