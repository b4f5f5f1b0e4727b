import { guideIndex } from '@/entities/guide'
import { GuideIndexPending } from '@/features/refresh-guides'
import { useAll } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, EmptyState, Page } from '@/shared/ui'
import { GuideReader } from './GuideReader'

export function GuideDetailScreen({ route, navigation }: ScreenProps<'GuideDetail'>) {
  const guides = useAll(guideIndex)
  const guide = guides.find(({ id }) => id === route.params.guideId)
  if (guide) {
    return <GuideReader key={guide.id} guide={guide} />
  }
  // A question restored from a backup can name a guide that this phone does not have.
  return guides.length === 0 ? (
    <GuideIndexPending />
  ) : (
    <Page>
      <EmptyState icon='book-open' title='This guide is not in the list' message='It may have a new name.'>
        <Button label='See all guides' onPress={() => navigation.popTo('Tabs', { screen: 'Guides' })} />
      </EmptyState>
    </Page>
  )
}
