import { useState } from 'react'
import { labReports, labTests } from '@/entities/result'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { DailyList } from './DailyList'
import { ResultList } from './ResultList'
import { ViewSwitch, type TabView } from './ViewSwitch'

export function SymptomListScreen() {
  const router = useRouter()
  const [view, setView] = useState<TabView>('daily')
  const hasResults = useAll(labTests).length + useAll(labReports).length > 0
  const top = <ViewSwitch value={view} onChange={setView} />

  const handleAddResults = () => {
    setView('results')
    router.navigate('ReportEdit', {})
  }

  return view === 'results' ? (
    <ResultList top={top} onAddResults={handleAddResults} />
  ) : (
    <DailyList top={top} hasResults={hasResults} onAddResults={handleAddResults} />
  )
}
