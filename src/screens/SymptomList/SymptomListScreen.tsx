import { useState } from 'react'
import { labReports, labTests } from '@/entities/result'
import { reportDrafts } from '@/features/log-results'
import { t } from '@/shared/i18n'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Banner, Button, Segments } from '@/shared/ui'
import { DailyList } from './DailyList'
import { ResultList } from './ResultList'

const VIEWS = ['daily', 'results'] as const

export function SymptomListScreen() {
  const router = useRouter()
  const [view, setView] = useState<(typeof VIEWS)[number]>('daily')
  const [draft] = useAll(reportDrafts)
  const hasResults = useAll(labTests).length + useAll(labReports).length > 0 || draft !== undefined

  const handleAddResults = () => {
    setView('results')
    router.navigate('ReportEdit', { id: draft?.id })
  }

  const top = (
    <>
      {draft && (
        <Banner title={t('results.unfinished')} icon='file-text'>
          <Button label={t('results.continue')} onPress={handleAddResults} />
        </Banner>
      )}
      <Segments
        label={t('symptoms.show')}
        options={VIEWS.map(value => ({ value, label: t(`symptoms.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  )

  return view === 'results' ? (
    <ResultList top={top} onAddResults={handleAddResults} />
  ) : (
    <DailyList top={top} hasResults={hasResults} onAddResults={handleAddResults} />
  )
}
