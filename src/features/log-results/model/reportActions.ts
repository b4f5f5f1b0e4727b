import { labReports, labResults, labTests, type LabReport } from '@/entities/result'
import { newId } from '@/shared/lib'
import { keepPhotos, releasePhotos, sweepPhotos } from '@/shared/photos'
import type { Records, Services } from '@/shared/records'
import { dropReportDraft } from './draft'
import type { ReportForm } from './reportForm'

async function resultsOf(records: Records, report: LabReport | undefined) {
  const ofDay = report ? await records.readLog(labResults, { from: report.day, to: report.day }) : []
  return ofDay.filter(({ reportId }) => reportId === report?.id)
}

/** Saves a whole report. A field that was emptied loses its result. */
export async function saveReport(records: Records, id: string, { results, ...fields }: ReportForm) {
  const before = records.get(labReports, id)
  const saved = await resultsOf(records, before)
  const newest = await records.readLog(labResults, { parentIds: results.map(({ test }) => test.id), newest: 1 })
  const { day, photoUris } = fields

  return records.change(change => {
    saved
      .filter(({ testId }) => !results.some(({ test }) => test.id === testId))
      .forEach(result => change.remove(labResults, result))
    for (const { test, value } of results) {
      const resultId = saved.find(({ testId }) => testId === test.id)?.id ?? newId()
      change.put(labResults, { id: resultId, testId: test.id, reportId: id, day, ...value })
      // The next report most likely comes from the same laboratory as the newest one.
      const isNewest = !newest.some(other => other.testId === test.id && other.day > day)
      if (value.unit && value.unit !== test.unit && (isNewest || !test.unit)) {
        change.patch(labTests, test.id, { unit: value.unit })
      }
    }
    releasePhotos(change, before?.photoUris.filter(path => !photoUris.includes(path)) ?? [])
    keepPhotos(change, photoUris)
    dropReportDraft(change, id)
    return change.put(labReports, { id, ...fields })
  })
}

export async function deleteReport(services: Services, report: LabReport) {
  const results = await resultsOf(services.records, report)
  await services.records.change(change => {
    results.forEach(result => change.remove(labResults, result))
    releasePhotos(change, report.photoUris)
    change.remove(labReports, report)
  })
  await sweepPhotos(services)
}
