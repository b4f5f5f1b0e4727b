import { isStopped, unscheduledLineOn, type Plan } from '@/entities/medication'
import { useStock } from '@/entities/supply'
import { UnreadDosesBanner, UnscheduledCard } from '@/features/take-dose'
import { SupplyCard } from '@/features/track-supply'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { ListRow, Section } from '@/shared/ui'

export function DoseSections({ plan }: { plan: Plan }) {
  const router = useRouter()
  const today = useToday()
  const read = useStock(plan)
  const keptAtHome = !plan.medication.atClinic && !isStopped(plan, today)
  return (
    <>
      <UnreadDosesBanner />
      {unscheduledLineOn(plan, today) && (
        <Section title={t('doses.recentUse')}>
          <UnscheduledCard plan={plan} />
        </Section>
      )}
      {read && !read.stock && keptAtHome && (
        <ListRow
          icon='package'
          label={t('doses.countSupply')}
          detail={t('doses.countSupplyHint')}
          onPress={() => router.navigate('SupplyEdit', { id: plan.id })}
        />
      )}
      {read?.stock && (
        <Section title={t('doses.supply')}>
          <SupplyCard stock={read.stock} />
        </Section>
      )}
    </>
  )
}
