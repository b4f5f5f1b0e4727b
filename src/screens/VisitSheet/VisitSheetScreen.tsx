import { carePlan } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { measurements } from '@/entities/measurement'
import { doseLog, usePlans } from '@/entities/medication'
import { forVisitWith, inAskingOrder, questions } from '@/entities/question'
import { symptomEntries, useSymptomTypes } from '@/entities/symptom'
import { DocumentPage } from '@/features/print-document'
import { useNow } from '@/shared/device'
import { instantsOf } from '@/shared/lib'
import { useAll, useLog, useRecord, useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { usePeriod } from './usePeriod'
import { visitSheet } from './visitSheet'

export function VisitSheetScreen({ route }: ScreenProps<'VisitSheet'>) {
  const { doctorId } = route.params
  const { range, fields } = usePeriod(doctorId)
  const medications = usePlans().filter(({ stopDay }) => !stopDay || stopDay >= range.from)
  const entries = useLog(symptomEntries, instantsOf(range))
  const readings = useLog(measurements, instantsOf(range))
  const marks = useLog(doseLog, { parentIds: medications.map(({ id }) => id), ...range })
  const sources = {
    range,
    medications,
    now: useNow(),
    doctor: useRecord(doctors, doctorId),
    plan: useSingle(carePlan),
    types: useSymptomTypes(),
    questions: inAskingOrder(forVisitWith(useAll(questions), [doctorId])),
  }

  return (
    <DocumentPage document={entries && readings && marks && visitSheet({ ...sources, entries, readings, marks })}>
      {fields}
    </DocumentPage>
  )
}
