import { useMemo } from 'react'
import { letterOf, useGuideList } from '@/entities/guide'
import { StartCard } from '@/features/get-started'
import { useOwnGuides } from '@/features/read-guide'
import { DownloadNotices } from '@/features/refresh-guides'
import { t } from '@/shared/i18n'
import { groupBy } from '@/shared/lib'
import { Chip, Note } from '@/shared/ui'
import { GuideRow } from './GuideRow'
import type { ListContent } from './listContent'
import { OwnGuideCard } from './OwnGuideCard'

/** Rows differ in height, so a jump to a letter does not scroll: it leaves out what comes before. */
export function useAllGuides(firstLetter: string | undefined, onShowAll: () => void): ListContent {
  const { guides } = useGuideList()
  const own = useOwnGuides()

  const groups = useMemo(() => {
    const mine = own.map(guide => ({ id: guide.id, row: <OwnGuideCard guide={guide} /> }))
    const letters = [...groupBy(guides, letterOf)].map(([title, ofLetter]) => ({
      title,
      items: ofLetter.map(guide => ({ id: guide.id, row: <GuideRow guide={guide} /> })),
    }))
    const first = letters.findIndex(({ title }) => title === firstLetter)
    return first < 0 ? [{ title: t('guides.mine'), items: mine }, ...letters] : letters.slice(first)
  }, [guides, own, firstLetter])

  const header = firstLetter ? (
    <Chip icon='arrow-up' label={t('guides.seeAll')} onPress={onShowAll} />
  ) : (
    <>
      <StartCard />
      <DownloadNotices />
      <Note>{t('guides.typeCount', { count: guides.length })}</Note>
    </>
  )
  return { groups, header }
}
