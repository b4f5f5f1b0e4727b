import { formatResult, labResults, likelierUnit, testName } from '@/entities/result'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { useDialogs } from '@/shared/ui'
import type { ReportForm } from '../model/reportForm'

const RESULTS_READ = 5

/** Asks about a number that looks to be in another unit, or is a day's second. Gives nothing when the user backs out. */
export function useResultQuestions(reportId: string) {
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

  async function confirmRepeats({ day, results }: ReportForm) {
    const ofDay = await records.readLog(labResults, {
      parentIds: results.map(({ test }) => test.id),
      from: day,
      to: day,
    })
    const repeats = results.flatMap(({ test }) => {
      const ofTest = ofDay.filter(({ testId }) => testId === test.id)
      const others = ofTest.some(each => each.reportId === reportId) ? [] : ofTest
      return others.map(each => joinParts([testName(test), formatResult(each)], ': '))
    })
    const question = {
      title: t('results.repeatTitle', { day: formatDay(day) }),
      message: joinParts([repeats.join('\n'), t('results.repeatMessage')], '\n\n'),
      no: t('common.keepEditing'),
    }
    return repeats.length === 0 || ask(question, [{ value: true, label: t('results.saveRepeat') }])
  }

  return async (form: ReportForm): Promise<ReportForm | undefined> => {
    if (!(await confirmRepeats(form))) {
      return undefined
    }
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
