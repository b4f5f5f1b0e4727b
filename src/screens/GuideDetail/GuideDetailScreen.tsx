import { useGuideList } from '@/entities/guide'
import { GuideIndexPending } from '@/features/refresh-guides'
import { t } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/routes'
import { Button, EmptyState, Page } from '@/shared/ui'
import { GuideReader } from './GuideReader'

export function GuideDetailScreen({ route: { params }, navigation }: ScreenProps<'GuideDetail'>) {
  const { guides, byId } = useGuideList()
  const guide = byId.get(params.guideId)
  if (guide) {
    return <GuideReader key={[guide.id, params.passage?.id].join()} guide={guide} passage={params.passage} />
  }
  // A question restored from a backup can name a guide that this phone does not have.
  return guides.length === 0 ? (
    <GuideIndexPending />
  ) : (
    <Page>
      <EmptyState icon='book-open' title={t('guides.notListedTitle')} message={t('guides.notListed')}>
        <Button label={t('guides.seeAll')} onPress={() => navigation.popTo('Tabs', { screen: 'Guides' })} />
      </EmptyState>
    </Page>
  )
}
