import { isStopped, MedicationCard, usePlans } from '@/entities/medication'
import { CalendarNotice, TimeZoneBanner } from '@/features/calendar-link'
import { Today, useTodaysDoses } from '@/features/take-dose'
import { useToday } from '@/shared/device'
import { sortBy } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Loading, TabList } from '@/shared/ui'

export function MedicationListScreen() {
  const router = useRouter()
  const today = useToday()
  const all = usePlans()
  const doses = useTodaysDoses(all)
  // Today arriving late would slide a tick under a finger that was aimed at the list.
  if (!doses) {
    return <Loading label='Reading today’s doses' />
  }

  const active = all.filter(medication => !isStopped(medication, today))
  const stopped = sortBy(
    all.filter(medication => isStopped(medication, today)),
    ({ stopDay = '' }) => stopDay,
  ).reverse()

  return (
    <TabList
      addLabel='Add medication'
      onAdd={() => router.navigate('MedicationEdit', {})}
      prompt={{ when: all.length === 0, icon: 'pill', title: 'Keep your medications in one list' }}
      header={
        <>
          <TimeZoneBanner />
          <Today {...doses} />
        </>
      }
      groups={[
        { title: 'Active', aside: active.length, items: active },
        { title: 'Stopped', aside: stopped.length, items: stopped },
      ]}
      firstRows={5}
      renderItem={medication => <MedicationCard plan={medication} footer={<CalendarNotice id={medication.id} />} />}
    />
  )
}
