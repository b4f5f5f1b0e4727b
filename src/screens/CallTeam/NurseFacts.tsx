import { carePlan, describeDiagnosis, treatments } from '@/entities/care-plan'
import { formatReading, measurements } from '@/entities/measurement'
import {
  describeDosing,
  describeProgress,
  doseLog,
  isStopped,
  unscheduledLineOn,
  usePlans,
  type Plan,
} from '@/entities/medication'
import { useRecentUse } from '@/features/take-dose'
import { useNow } from '@/shared/device'
import { dayOf, formatNearInstant, joinParts, lastDays } from '@/shared/lib'
import { useAll, useLog, useSingle } from '@/shared/records'
import { Card, Fact, Note, Section, Text } from '@/shared/ui'
import { describeLastTreatment, isCourse } from './lastTreatment'

const NOT_ENTERED = 'Not entered'
const TREATMENT_LOOKBACK_DAYS = 90

function AsNeededUse({ medication, now }: { medication: Plan; now: number }) {
  const { last, count } = useRecentUse(medication, now)
  return <Text>{`${medication.medication.name}: ${joinParts([count, last], '. ')}`}</Text>
}

export function NurseFacts() {
  const now = useNow()
  const today = dayOf(now)
  const plan = useSingle(carePlan)
  const all = usePlans()
  const active = all.filter(medication => !isStopped(medication, today))
  const asNeeded = active.filter(each => unscheduledLineOn(each, today))
  const temperature = useLog(measurements, { parentIds: ['temperature'], newest: 1 })?.[0]

  const range = lastDays(TREATMENT_LOOKBACK_DAYS, today)
  const courses = all.filter(medication => isCourse(medication) && !isStopped(medication, range.from))
  const marks = useLog(doseLog, { parentIds: courses.map(({ id }) => id), ...range })
  const sources = { plan, treatments: useAll(treatments), medications: marks ? courses : [], marks: marks ?? [] }

  return (
    <Section title='What a nurse will ask'>
      <Card>
        <Fact label='Name'>{plan.patientName}</Fact>
        <Fact label='Diagnosis'>{describeDiagnosis(plan) || NOT_ENTERED}</Fact>
        <Fact label='Hospital number'>{plan.hospitalNumber ?? NOT_ENTERED}</Fact>
        <Fact label='Allergies'>{plan.allergies ?? NOT_ENTERED}</Fact>
        <Fact label='Latest temperature'>
          {temperature
            ? joinParts([formatReading(temperature), formatNearInstant(temperature.recordedAt, today)])
            : NOT_ENTERED}
        </Fact>
        <Fact label='Last treatment day'>{describeLastTreatment(sources, range) || NOT_ENTERED}</Fact>
      </Card>
      <Card>
        <Note variant='label'>Active medications</Note>
        {active.length === 0 && <Text>{NOT_ENTERED}</Text>}
        {active.map(medication => (
          <Text key={medication.id}>
            <Text variant='strong'>{medication.medication.name}</Text>
            {` ${joinParts([describeDosing(medication, today), describeProgress(medication, today)], '. ')}`}
          </Text>
        ))}
      </Card>
      {asNeeded.length > 0 && (
        <Card>
          <Note variant='label'>Recent as-needed doses</Note>
          {asNeeded.map(medication => (
            <AsNeededUse key={medication.id} medication={medication} now={now} />
          ))}
        </Card>
      )}
    </Section>
  )
}
