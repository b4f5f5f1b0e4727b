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
import { useNow, useToday } from '@/shared/device'
import { instantsOf, type DayRange } from '@/shared/lib'
import { useAll, useLog, useRecord, useSingle } from '@/shared/records'
import { useOnceShown } from '@/shared/ui'
import { cycleViewOf } from './logSections'
import { sheetTop, visitSheet } from './visitSheet'

function useTop(doctorId: string | undefined, range: DayRange) {
  const [today, doctor, plan] = [useToday(), useRecord(doctors, doctorId), useSingle(carePlan)]
  const [timelines, booked, allQuestions] = [useTimelines(), useAll(appointments), useAll(questions)]
  return useMemo(() => {
    const asked = inAskingOrder(forVisitWith(allQuestions, doctorId ? [doctorId] : []))
    const sources = { range, today, doctor, carePlan: plan, timelines, appointments: booked, questions: asked }
    return { sources, build: () => sheetTop(sources) }
  }, [allQuestions, booked, doctor, doctorId, plan, range, timelines, today])
}

/** With no doctor, the sheet has every question that is waiting. Its top is shown without waiting for the logs. */
export function useVisitSheet(doctorId: string | undefined, range: DayRange) {
  const top = useTop(doctorId, range)
  const topIsShown = useOnceShown()
  const withCycles = instantsOf(cycleViewOf(top.sources.timelines, range)?.days ?? range)
  const entries = useLog(symptomEntries, withCycles)
  const counts = useLog(countEntries, withCycles)
  const results = useLog(labResults, range)
  const latestResults = useLog(labResults, { to: range.to, newest: 1 })
  const readings = useLog(measurements, instantsOf(range))
  const doses = useLog(doseLog, range)
  const others = {
    now: useNow(),
    plans: usePlans(),
    types: useSymptomTypes(),
    counters: useAll(counters),
    tests: useAll(labTests),
  }

  return topIsShown && entries && counts && results && latestResults && readings && doses
    ? {
        build: () =>
          visitSheet({ ...top.sources, ...others, entries, counts, results, latestResults, readings, doses }),
      }
    : { build: top.build, reading: true }
}
