import { memo, useMemo } from 'react'
import { isStopped, usePlans, type Plan } from '@/entities/medication'
import { useStocks, type Stock } from '@/entities/supply'
import { TimeZoneBanner } from '@/features/calendar-link'
import { AccessBanner } from '@/features/notify'
import { UnreadDosesBanner, useTodaysDoses, type TodaysDoses } from '@/features/take-dose'
import { useTextRoom, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Loading, Stack, TabList } from '@/shared/ui'
import { Glance } from './Glance'
import { renderItem, unscheduledItems, useMedicationGroups } from './items'
import { AddCourseButton, ListActions } from './ListActions'
import { RefillNotice } from './RefillNotice'
import { Shortcuts } from './Shortcuts'
import { useDoseGroups } from './useDoseGroups'

/** Heights in dose rows: of an as-needed card, of what leaves the medications in view, and of a screen. */
const ROWS = { card: 4, short: 4, screen: 9 }

const Banners = memo(function Banners() {
  return (
    <>
      <UnreadDosesBanner />
      <AccessBanner silenceOnly />
      <TimeZoneBanner />
    </>
  )
})

function Day({ plans, doses, stocks }: { plans: Plan[]; doses: TodaysDoses; stocks: Stock[] }) {
  const router = useRouter()
  const today = useToday()
  const { fontScale } = useTextRoom()
  const ofDay = useDoseGroups(plans, doses)
  const listed = useMedicationGroups(plans)
  const asNeeded = unscheduledItems(plans, 'asNeeded', today)
  const cards = asNeeded.length + unscheduledItems(plans, 'perWeek', today).length
  const rows = doses.earlier.length + doses.lastNight.length + doses.today.length

  return (
    <TabList
      addLabel={t('medications.add')}
      onAdd={() => router.navigate('MedicationEdit', {})}
      prompt={{
        when: listed.every(({ items }) => items.length === 0),
        icon: 'pill',
        title: t('doses.emptyPrompt'),
        more: <AddCourseButton />,
      }}
      header={
        <Stack gap='sm'>
          <Banners />
          <Glance />
          {stocks.map(stock => stock.low && <RefillNotice key={stock.supply.id} stock={stock} today={today} />)}
          <Shortcuts long={(rows + cards * ROWS.card) * fontScale > ROWS.short} asNeeded={asNeeded.length > 0} />
        </Stack>
      }
      groups={[...ofDay, { title: t('doses.asNeeded'), items: asNeeded }, ...listed]}
      firstRows={rows > 2 * ROWS.screen ? 2 : 5}
      renderItem={renderItem}
      footer={<ListActions />}
    />
  )
}

export function MedicationListScreen() {
  const today = useToday()
  const plans = usePlans()
  const doses = useTodaysDoses(plans)
  const stocks = useStocks(useMemo(() => plans.filter(plan => !isStopped(plan, today)), [plans, today]))
  // Anything arriving late would slide a tick under a finger that was aimed elsewhere.
  return doses && stocks ? (
    <Day plans={plans} doses={doses} stocks={stocks} />
  ) : (
    <Loading label={t('doses.readingToday')} />
  )
}
