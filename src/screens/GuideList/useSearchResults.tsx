import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useGuideSearch } from '@/entities/guide'
import { useOwnGuides } from '@/features/read-guide'
import { DownloadNotices } from '@/features/refresh-guides'
import { SymptomOffer, usePassageSearch, useSearchedSymptom } from '@/features/search-guides'
import { SPACE } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Button, Detail, Progress, Stack, useAnnouncement } from '@/shared/ui'
import { GuideRow } from './GuideRow'
import type { ListContent } from './listContent'
import { NoMatches } from './NoMatches'
import { PassageCard } from './PassageCard'

/** More names than this would push the passages off the screen. */
const FIRST_NAMES = 5

export function useSearchResults(query: string, onShowAll: () => void): ListContent {
  const own = useOwnGuides()
  const ownIds = useMemo(() => new Set(own.map(({ id }) => id)), [own])
  const { passages, share, unreadable } = usePassageSearch(query, ownIds)
  const symptom = useSearchedSymptom(query)
  const names = useGuideSearch(query).filter(({ approximate }) => !(symptom && approximate))
  const [unfoldedQuery, setUnfoldedQuery] = useState<string>()

  const isSearching = share < 1
  const nameCount = t('guides.guideCount', { count: names.length })
  const passageCount = t('guides.passageCount', { count: passages.length })
  useAnnouncement(query && !isSearching ? joinParts([nameCount, passageCount], ', ') : undefined)

  const nameRows = names.map(guide => ({ id: guide.id, row: <GuideRow guide={guide} /> }))
  if (unfoldedQuery !== query && names.length > FIRST_NAMES + 1) {
    const label = t('guides.showMore', { count: names.length - FIRST_NAMES })
    const row = <Button look='plain' icon='chevron-down' label={label} onPress={() => setUnfoldedQuery(query)} />
    nameRows.splice(FIRST_NAMES, Infinity, { id: '+', row })
  }

  return {
    groups: [
      {
        title: t(names[0]?.approximate ? 'guides.closestMatches' : 'guides.matches'),
        aside: nameCount,
        items: nameRows,
      },
      {
        title: t('guides.passages'),
        items: passages.map(match => ({ id: match.text, row: <PassageCard match={match} /> })),
      },
    ],
    header: symptom && <SymptomOffer symptom={symptom} />,
    empty: isSearching ? undefined : <NoMatches query={query} onClear={onShowAll} />,
    // A guide that is not on the phone yet has not been searched.
    footer: (
      <Stack style={styles.footer}>
        {isSearching ? <Progress label={t('guides.searching')} share={share} /> : <DownloadNotices />}
        <Detail icon='alert-circle'>{unreadable ? t('guides.partlySearched') : undefined}</Detail>
      </Stack>
    ),
  }
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.sm } })
