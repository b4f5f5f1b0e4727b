import { useMemo } from 'react'
import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { countEntries, counters } from '@/entities/count'
import { useTimelines } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import { measurements } from '@/entities/measurement'
import { doseLog, usePlans } from '@/entities/medication'
import { forVisitWith, inAskingOrder, questions } from '@/entities/question'
import { labResults, labTests } from '@/entities/result'
import { symptomEntries, useSymptomTypes } from '@/entities/symptom'
import { useNow } from '@/shared/device'
import { instantsOf, type DayRange } from '@/shared/lib'
import type { PrintedDocument } from '@/shared/printing'
import { useAll, useLog, useRecord, useSingle } from '@/shared/records'
import { cycleViewOf } from './logSections'
import { visitSheet } from './visitSheet'

/** Gives the builder once the logs are read. With no doctor, the sheet has every question that is waiting. */
export function useVisitSheet(doctorId: string | undefined, range: DayRange): (() => PrintedDocument) | undefined {
  const allQuestions = useAll(questions)
  const timelines = useTimelines()
  const withCycles = instantsOf(cycleViewOf(timelines, range)?.days ?? range)
  const entries = useLog(symptomEntries, withCycles)
  const counts = useLog(countEntries, withCycles)
  const results = useLog(labResults, range)
  const readings = useLog(measurements, instantsOf(range))
  const doses = useLog(doseLog, range)
  const sources = {
    range,
    now: useNow(),
    doctor: useRecord(doctors, doctorId),
    carePlan: useSingle(carePlan),
    plans: usePlans(),
    timelines,
    counters: useAll(counters),
    tests: useAll(labTests),
    appointments: useAll(appointments),
    types: useSymptomTypes(),
    questions: useMemo(
      () => inAskingOrder(forVisitWith(allQuestions, doctorId ? [doctorId] : [])),
      [allQuestions, doctorId],
    ),
  }
  const logs = entries && counts && results && readings && doses && { entries, counts, results, readings, doses }
  return logs && (() => visitSheet({ ...sources, ...logs }))
}
