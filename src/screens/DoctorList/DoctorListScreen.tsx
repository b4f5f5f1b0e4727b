import { useMemo } from 'react'
import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { courses } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import { followUps } from '@/entities/follow-up'
import { newestFirst, VisitLinks, visits, type Visit } from '@/entities/visit'
import { ComingUp } from '@/features/view-agenda'
import { t } from '@/shared/i18n'
import { fold, groupBy, sortBy } from '@/shared/lib'
import { useAll, useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Disc, Icon, Note, RecordCard, Section, TabList, Text } from '@/shared/ui'
import { DoctorCard } from './DoctorCard'

const NO_VISITS: Visit[] = []

export function DoctorListScreen() {
  const allVisits = useAll(visits)
  const router = useRouter()
  const all = sortBy(useAll(doctors), ({ name }) => fold(name))
  const visitsByDoctor = useMemo(() => groupBy(newestFirst(allVisits), ({ doctorId }) => doctorId), [allVisits])
  const withFormerDoctors = visitsByDoctor.get(undefined)
  const dated = useAll(appointments).length + useAll(followUps).length + useAll(courses).length
  const { diagnosis = t('carePlan.cardHint') } = useSingle(carePlan)
  const openPlan = () => router.navigate('CarePlan')

  return (
    <TabList
      addLabel={t('doctors.add')}
      onAdd={() => router.navigate('DoctorEdit', {})}
      prompt={{
        when: all.length + allVisits.length + dated === 0,
        icon: 'users',
        title: t('doctors.prompt'),
        more: (
          <>
            <Button
              look='plain'
              icon='calendar'
              label={t('appointments.add')}
              onPress={() => router.navigate('AppointmentEdit', {})}
            />
            <Button look='plain' icon='clipboard' label={t('carePlan.title')} onPress={openPlan} />
          </>
        ),
      }}
      header={
        <>
          <ComingUp />
          <RecordCard
            accent
            leading={<Disc icon='clipboard' filled />}
            trailing={<Icon name='chevron-right' />}
            testID='care-plan'
            onPress={openPlan}
          >
            <Text variant='heading'>{t('carePlan.title')}</Text>
            <Note>{diagnosis}</Note>
          </RecordCard>
        </>
      }
      groups={[{ title: t('doctors.mine'), aside: all.length, items: all }]}
      firstRows={3}
      renderItem={doctor => <DoctorCard doctor={doctor} visits={visitsByDoctor.get(doctor.id) ?? NO_VISITS} />}
      empty={
        <Section title={t('doctors.mine')}>
          <Note variant='body'>{t('doctors.prompt')}</Note>
        </Section>
      }
      footer={
        withFormerDoctors && (
          <Section title={t('doctors.former')}>
            <VisitLinks newestFirst={withFormerDoctors} />
          </Section>
        )
      }
    />
  )
}
