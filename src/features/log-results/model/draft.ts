import * as z from 'zod'
import { stored } from '@/shared/lib'
import { sweepPhotos } from '@/shared/photos'
import { defineKind, type Change, type Services } from '@/shared/records'
import { reportValuesSchema, type ReportValues } from './reportForm'

/** Android may end the app while the camera is open, so the form is stored first. */
export const reportDrafts = defineKind({
  key: 'reportDrafts',
  label: 'results.draftRecords',
  scope: 'device',
  version: 2,
  schema: z.object({ id: stored.id, values: reportValuesSchema }),
  photosOf: ({ values }) => values.photoUris,
})

export function saveReportDraft({ records }: Services, id: string, values: ReportValues) {
  return records.change(change => change.put(reportDrafts, { id, values }))
}

export function dropReportDraft(change: Change, id: string) {
  change
    .all(reportDrafts)
    .filter(draft => draft.id === id)
    .forEach(draft => change.remove(reportDrafts, draft))
}

/** For a form that has closed, saved or not. */
export function closeReportDraft(services: Services, id: string) {
  const sweep = () => sweepPhotos(services)
  return services.records.change(change => dropReportDraft(change, id)).then(sweep, sweep)
}
