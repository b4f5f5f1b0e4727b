import type { ReactNode } from 'react'
import { labReports, labTests, TestRow } from '@/entities/result'
import { t } from '@/shared/i18n'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Columns, EmptyState, ListPage, type Action } from '@/shared/ui'

export function ResultList({ top, onAddResults }: { top: ReactNode; onAddResults: Action }) {
  const router = useRouter()
  const tests = useAll(labTests)
  const hasReports = useAll(labReports).length > 0
  const isStarted = hasReports || tests.length > 0
  const addButton = <Button icon='plus' label={t('results.add')} onPress={onAddResults} />

  return (
    <ListPage
      header={
        <>
          {top}
          {isStarted && (
            <Columns fitted>
              {addButton}
              {hasReports && (
                <Button
                  look='outlined'
                  icon='grid'
                  label={t('results.table')}
                  onPress={() => router.navigate('ResultTable')}
                />
              )}
            </Columns>
          )}
        </>
      }
      groups={[
        { title: t('results.mine'), items: tests.filter(({ followed }) => followed) },
        { title: t('results.past'), items: tests.filter(({ followed }) => !followed) },
      ]}
      firstRows={6}
      renderItem={test => <TestRow test={test} />}
      empty={
        isStarted ? undefined : (
          <EmptyState icon='droplet' title={t('results.prompt')} message={t('results.promptMessage')}>
            {addButton}
          </EmptyState>
        )
      }
    />
  )
}
