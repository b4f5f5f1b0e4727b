import { memo, useMemo, useState, type ReactElement } from 'react'
import { useGuideSearch } from '@/entities/guide'
import { useOwnGuides } from '@/features/read-guide'
import { SymptomOffer, usePassageSearch, useSearchedSymptom } from '@/features/search-guides'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Button, Detail, ListPage, Progress, useAnnouncement } from '@/shared/ui'
import { GuideRow } from './GuideRow'
import { NoMatches } from './NoMatches'
import { PassageCard } from './PassageCard'

/** More names than this would push the passages off the screen. */
const FIRST_NAMES = 5

interface SearchResultsProps {
  query: string
  onClear(text: ''): void
}

export const SearchResults = memo(function SearchResults({ query, onClear }: SearchResultsProps) {
  const own = useOwnGuides()
  const ownIds = useMemo(() => new Set(own.map(({ id }) => id)), [own])
  const { passages, share, unreadable } = usePassageSearch(query, ownIds)
  const symptom = useSearchedSymptom(query)
  const names = useGuideSearch(query).filter(({ approximate }) => !(symptom && approximate))
  const [unfoldedQuery, setUnfoldedQuery] = useState<string>()

  const isFolded = unfoldedQuery !== query && names.length > FIRST_NAMES + 1
  const nameCount = t('guides.guideCount', { count: names.length })
  const passageCount = t('guides.passageCount', { count: passages.length })
  useAnnouncement(share < 1 ? undefined : joinParts([nameCount, passageCount], ', '))

  const nameRows = (isFolded ? names.slice(0, FIRST_NAMES) : names).map(guide => ({
    id: guide.id,
    row: <GuideRow guide={guide} />,
  }))
  const unfold = (
    <Button
      look='plain'
      icon='chevron-down'
      label={t('guides.showMore', { count: names.length - FIRST_NAMES })}
      onPress={() => setUnfoldedQuery(query)}
    />
  )

  return (
    <ListPage<{ id: string; row: ReactElement }>
      // Each query's results start from their top.
      key={query}
      hasFields
      groups={[
        {
          title: t(names[0]?.approximate ? 'guides.closestMatches' : 'guides.matches'),
          aside: nameCount,
          items: isFolded ? [...nameRows, { id: '+', row: unfold }] : nameRows,
        },
        {
          title: t('guides.passages'),
          items: passages.map(match => ({ id: match.text, row: <PassageCard match={match} /> })),
        },
      ]}
      header={symptom && <SymptomOffer symptom={symptom} />}
      renderItem={({ row }) => row}
      empty={share < 1 ? undefined : <NoMatches query={query} onClear={() => onClear('')} />}
      footer={
        share < 1 ? (
          <Progress label={t('guides.searching')} share={share} />
        ) : (
          <Detail icon='alert-circle'>{unreadable ? t('guides.partlySearched') : undefined}</Detail>
        )
      }
    />
  )
})
