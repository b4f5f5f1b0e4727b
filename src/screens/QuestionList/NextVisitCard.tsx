import { doctors, seenNext, type Doctor } from '@/entities/doctor'
import { forVisitWith, questions } from '@/entities/question'
import { openVisitWith, visits } from '@/entities/visit'
import { useToday } from '@/shared/device'
import { countOf, formatNearInstant, joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Columns, HeroCard } from '@/shared/ui'

interface VisitAhead {
  doctor: Doctor
  at?: string
  begun: boolean
}

/** Visits that were begun and not finished, then the next day's appointments. */
export function useVisitsAhead(): VisitAhead[] {
  const allDoctors = useAll(doctors)
  const allVisits = useAll(visits)
  const next = seenNext(allDoctors, useToday())
  const begun = (doctor: Doctor) => openVisitWith(allVisits, doctor.id) !== undefined
  const unfinished = allDoctors.filter(doctor => begun(doctor) && !next.some(visit => visit.doctor === doctor))
  return [...unfinished.map(doctor => ({ doctor })), ...next].map(visit => ({ ...visit, begun: begun(visit.doctor) }))
}

export function NextVisitCard({ doctor: { id: doctorId, name }, at, begun }: VisitAhead) {
  const router = useRouter()
  const today = useToday()
  const count = forVisitWith(useAll(questions), [doctorId]).length
  return (
    <HeroCard
      icon='calendar'
      eyebrow={at ? 'Next visit' : 'Unfinished visit'}
      title={name}
      subtitle={joinParts([at && formatNearInstant(at, today, 'full'), `${countOf(count, 'question')} to ask`], '\n')}
    >
      <Columns fitted>
        <Button look='outlined' label='Visit sheet' onPress={() => router.navigate('VisitSheet', { doctorId })} />
        <Button
          label={begun ? 'Continue visit' : 'Start visit'}
          onPress={() => router.navigate('VisitMode', { doctorId })}
        />
      </Columns>
    </HeroCard>
  )
}
