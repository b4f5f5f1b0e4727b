import { usePlans } from '@/entities/medication'
import { UnreadDosesBanner } from '@/features/take-dose'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { EmptyState, ListPage } from '@/shared/ui'
import { renderItem, unscheduledItems } from './items'

export function AsNeededScreen() {
  const items = unscheduledItems(usePlans(), 'asNeeded', useToday())
  return (
    <ListPage
      header={<UnreadDosesBanner />}
      groups={[{ title: t('doses.active'), aside: items.length, items }]}
      renderItem={renderItem}
      firstRows={4}
      empty={<EmptyState icon='pill' title={t('doses.noneAsNeeded')} />}
    />
  )
}
