import { formatResult, labResults, likelierUnit, testName } from '@/entities/result'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { useDialogs } from '@/shared/ui'
import type { ReportForm } from '../model/reportForm'

const RESULTS_READ = 5

/** Asks about each new number that looks as if it were in another unit. Gives nothing when the user backs out. */
export function useUnitQuestions(reportId: string) {
  const records = useRecords()
  const { ask } = useDialogs()

  async function confirm({ test, value }: ReportForm['results'][number]) {
    const known = await records.readLog(labResults, { parentIds: [test.id], newest: RESULTS_READ })
    const saved = records.all(labResults).find(each => each.reportId === reportId && each.testId === test.id)
    const last = known.findLast(each => each.reportId !== reportId && !each.sign && Number(each.digits) > 0)
    const unit = last && likelierUnit(test, value, last)
    if (!last || !unit || (saved && formatResult(saved) === formatResult(value))) {
      return value
    }
    return ask(
      {
        title: t('results.whichUnit', { name: testName(test) }),
        message: t('results.lastResult', { result: formatResult(last), day: formatDay(last.day) }),
        no: t('common.keepEditing'),
      },
      [{ ...value, unit }, value].map(each => ({
        value: each,
        label: t('measurements.saveAs', { reading: formatResult(each) }),
      })),
    )
  }

  return async (form: ReportForm): Promise<ReportForm | undefined> => {
    const results = []
    for (const result of form.results) {
      const value = await confirm(result)
      if (!value) {
        return undefined
      }
      results.push({ ...result, value })
    }
    return { ...form, results }
  }
}
