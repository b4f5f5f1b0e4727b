import { useDeferredValue, useState } from 'react'
import { useGuideSummaries } from '@/entities/guide'
import { DownloadNotices, GuideIndexPending } from '@/features/refresh-guides'
import { countOf } from '@/shared/lib'
import { ListPage, Note, SearchField } from '@/shared/ui'
import { GuideCard } from './GuideCard'
import { NoMatches } from './NoMatches'
import { useGuideGroups } from './useGuideGroups'

export function GuideListScreen() {
  const guides = useGuideSummaries()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const groups = useGuideGroups(guides, query)

  if (guides.length === 0) {
    return <GuideIndexPending />
  }
  return (
    <ListPage
      groups={groups}
      renderItem={guide => <GuideCard guide={guide} />}
      header={
        <>
          <SearchField label='Search guides' value={typed} onChange={setTyped} />
          {!query && <DownloadNotices />}
          {!query && <Note>{countOf(guides.length, 'cancer type')}</Note>}
        </>
      }
      empty={<NoMatches query={query} onClear={() => setTyped('')} />}
    />
  )
}
