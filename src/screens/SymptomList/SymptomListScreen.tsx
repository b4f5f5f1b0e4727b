import { useState } from 'react'
import { labReports, labTests } from '@/entities/result'
import { reportDrafts } from '@/features/log-results'
import { t } from '@/shared/i18n'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Banner, Button } from '@/shared/ui'
import { DailyList } from './DailyList'
import { ResultList } from './ResultList'
import { ViewSwitch, type TabView } from './ViewSwitch'

export function SymptomListScreen() {
  const router = useRouter()
  const [view, setView] = useState<TabView>('daily')
  const [draft] = useAll(reportDrafts)
  const hasResults = useAll(labTests).length + useAll(labReports).length > 0 || draft !== undefined

  const handleAddResults = () => {
    setView('results')
    router.navigate('ReportEdit', { id: draft?.id })
  }

  const top = (
    <>
      <ViewSwitch value={view} onChange={setView} />
      {draft && (
        <Banner title={t('results.unfinished')} icon='file-text'>
          <Button label={t('results.continue')} onPress={handleAddResults} />
        </Banner>
      )}
    </>
  )

  return view === 'results' ? (
    <ResultList top={top} onAddResults={handleAddResults} />
  ) : (
    <DailyList top={top} hasResults={hasResults} onAddResults={handleAddResults} />
  )
}
