import { useMemo, useState } from 'react'
import { labReports, labResults, labTests } from '@/entities/result'
import { SIZE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import { useAll, useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { AddButton, EmptyState, Note, Page, Stepper, Text } from '@/shared/ui'
import { ResultTable } from './ResultTable'

const WIDTH = { names: 140, column: 80 }

/** Tests down the side and dates across, the newest at the right. It turns by pages, since nothing needs a swipe. */
export function ResultTableScreen({ navigation }: ScreenProps<'ResultTable'>) {
  const all = useAll(labReports)
  const tests = useAll(labTests)
  const { width, fontScale } = useTextRoom()
  const [pagesBack, setPagesBack] = useState(0)

  const inOrder = useMemo(() => sortBy(all, ({ day }) => day), [all])
  const perPage = Math.max(1, Math.floor((Math.min(width, SIZE.readable) / fontScale - WIDTH.names) / WIDTH.column))
  const end = Math.max(Math.min(perPage, all.length), all.length - pagesBack * perPage)
  const start = Math.max(0, end - perPage)
  const reports = inOrder.slice(start, end)
  const results = useLog(labResults, { from: reports[0]?.day, to: reports.at(-1)?.day })
  const place = { first: start + 1, last: end, total: all.length }

  return (
    <>
      <Page>
        {all.length === 0 ? (
          <EmptyState icon='droplet' title={t('results.noneYet')} />
        ) : (
          <>
            <Stepper
              previous={t('results.earlier')}
              next={t('results.later')}
              atStart={start === 0}
              atEnd={end === all.length}
              onStep={by => setPagesBack(pagesBack - by)}
            >
              <Text variant='strong' centered aria-live='polite'>
                {t(reports.length > 1 ? 'results.reportsShown' : 'results.reportShown', place)}
              </Text>
            </Stepper>
            <ResultTable {...{ tests, reports, results }} />
            <Note>{t('results.tableHint')}</Note>
          </>
        )}
      </Page>
      <AddButton label={t('results.add')} onPress={() => navigation.navigate('ReportEdit', {})} />
    </>
  )
}
