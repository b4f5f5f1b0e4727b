import { useDeferredValue, useMemo } from 'react'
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
import { useAll, useLog, useRecord, useSingle } from '@/shared/records'
import { cycleViewOf } from './logSections'
import { sheetTop, visitSheet } from './visitSheet'

/** With no doctor, the sheet has every question that is waiting. Its top is shown without waiting for the logs. */
export function useVisitSheet(doctorId: string | undefined, range: DayRange) {
  const isShown = useDeferredValue(true, false)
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
  const logs = isShown
    ? entries && counts && results && readings && doses && { entries, counts, results, readings, doses }
    : undefined
  return { reading: !logs, build: () => (logs ? visitSheet({ ...sources, ...logs }) : sheetTop(sources)) }
}
