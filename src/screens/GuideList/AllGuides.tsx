import { useMemo } from 'react'
import { letterOf, useGuideList } from '@/entities/guide'
import { StartCard } from '@/features/get-started'
import { useOwnGuides, type OwnGuide } from '@/features/read-guide'
import { DownloadNotices } from '@/features/refresh-guides'
import { t } from '@/shared/i18n'
import { groupBy } from '@/shared/lib'
import { Chip, ListPage, Note } from '@/shared/ui'
import { GuideRow } from './GuideRow'
import { OwnGuideCard } from './OwnGuideCard'

interface AllGuidesProps {
  /** The letter that the list begins with. Rows differ in height, so a jump leaves out those before it. */
  from?: string
  onShowAll(): void
}

export function AllGuides({ from, onShowAll }: AllGuidesProps) {
  const { guides } = useGuideList()
  const own = useOwnGuides()

  const groups = useMemo(() => {
    const letters = [...groupBy(guides, letterOf)].map(([title, items]) => ({ title, items }))
    const first = letters.findIndex(({ title }) => title === from)
    return first < 0 ? [{ title: t('guides.mine'), items: own }, ...letters] : letters.slice(first)
  }, [guides, own, from])

  const header = from ? (
    <Chip icon='arrow-up' label={t('guides.seeAll')} onPress={onShowAll} />
  ) : (
    <>
      <StartCard />
      <DownloadNotices />
      <Note>{t('guides.typeCount', { count: guides.length })}</Note>
    </>
  )

  return (
    <ListPage<OwnGuide>
      hasFields
      groups={groups}
      firstRows={from ? 11 : 8}
      renderItem={guide => (own.includes(guide) ? <OwnGuideCard guide={guide} /> : <GuideRow guide={guide} />)}
      header={header}
    />
  )
}
