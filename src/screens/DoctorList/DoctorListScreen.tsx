import { carePlan } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { pastVisits, VisitLinks, visits } from '@/entities/visit'
import { fold, groupBy, sortBy } from '@/shared/lib'
import { useAll, useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Disc, Icon, Note, RecordCard, Section, TabList, Text } from '@/shared/ui'
import { DoctorCard } from './DoctorCard'

export function DoctorListScreen() {
  const router = useRouter()
  const all = sortBy(useAll(doctors), ({ name }) => fold(name))
  const visitsByDoctor = groupBy(pastVisits(useAll(visits)), ({ doctorId }) => doctorId)
  const withFormerDoctors = visitsByDoctor.get(undefined)
  const { diagnosis = 'Diagnosis, treatments and follow-up' } = useSingle(carePlan)
  const openPlan = () => router.navigate('CarePlan')

  return (
    <TabList
      addLabel='Add doctor'
      onAdd={() => router.navigate('DoctorEdit', {})}
      prompt={{
        when: all.length === 0 && !withFormerDoctors,
        icon: 'users',
        title: 'Add the doctors on your care team',
        more: <Button look='plain' icon='clipboard' label='My care plan' onPress={openPlan} />,
      }}
      header={
        <RecordCard
          accent
          leading={<Disc icon='clipboard' filled />}
          trailing={<Icon name='chevron-right' />}
          onPress={openPlan}
        >
          <Text variant='heading'>My care plan</Text>
          <Note>{diagnosis}</Note>
        </RecordCard>
      }
      groups={[{ title: 'My doctors', aside: all.length, items: all }]}
      firstRows={5}
      renderItem={doctor => <DoctorCard doctor={doctor} past={visitsByDoctor.get(doctor.id) ?? []} />}
      footer={
        withFormerDoctors && (
          <Section title='Visits with former doctors'>
            <VisitLinks newestFirst={withFormerDoctors} />
          </Section>
        )
      }
    />
  )
}
