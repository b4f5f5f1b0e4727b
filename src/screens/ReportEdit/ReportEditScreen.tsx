import { useEffect, useState } from 'react'
import { labReports, labResults, labTests, type LabReport } from '@/entities/result'
import {
  closeReportDraft,
  deleteReport,
  reportDrafts,
  reportRules,
  reportValues,
  saveReport,
  useResultQuestions,
  type ReportValues,
} from '@/features/log-results'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useAll, useLog, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { DayField, FieldFrame, Fold, FormPage, Loading, TextField } from '@/shared/ui'
import { ReportPhotos } from './ReportPhotos'
import { ResultFields } from './ResultFields'
import { TestChips } from './TestChips'

export function ReportEditScreen({ route }: ScreenProps<'ReportEdit'>) {
  const [id, report] = useEdited(labReports, route.params.id, [t('results.add'), t('results.edit')])
  const ofDay = useLog(labResults, report ? { from: report.day, to: report.day } : { parentIds: [] })
  const read = () =>
    ofDay &&
    reportValues(
      report,
      ofDay.filter(({ reportId }) => reportId === id),
    )
  const [initial, setInitial] = useState(read)
  if (!initial && ofDay) {
    setInitial(read)
  }
  return initial ? <ReportForm {...{ id, report, initial }} /> : <Loading label={t('chart.reading')} />
}

function ReportForm({ id, report, initial }: { id: string; report: LabReport | undefined; initial: ReportValues }) {
  const services = useServices()
  const today = useToday()
  const askAboutUnits = useResultQuestions(id)
  const all = useAll(labTests)
  const testsIn = ({ texts }: ReportValues) => all.filter(test => test.followed || test.id in texts)

  const form = useForm({
    initial,
    draft: services.records.get(reportDrafts, id)?.values,
    rules: context => reportRules(testsIn(context.values), context),
    async save(clean) {
      const confirmed = await askAboutUnits(clean)
      return confirmed && saveReport(services.records, id, confirmed)
    },
  })
  const tests = testsIn(form.values)
  const { notes, photoUris } = form.values

  useEffect(
    () => () => {
      closeReportDraft(services, id)
    },
    [services, id],
  )

  return (
    <FormPage failedChecks={form.failedChecks}>
      <DayField label={t('results.date')} {...form.field('day')} value={form.values.day ?? today} />
      <FieldFrame
        hint={t(tests.length > 0 ? 'results.howToCopy' : 'results.firstReport')}
        error={form.errors.photoUris}
      >
        <ResultFields form={form} tests={tests} startsTyping={!report} />
      </FieldFrame>
      <Fold icon='plus' label={t('results.addTest')} wanted={tests.length === 0}>
        <TestChips all={all} shown={tests} />
      </Fold>
      <Fold
        icon='camera'
        label={t('results.photoAndNotes')}
        startsOpen={notes !== '' || photoUris.length > 0}
        wanted={Boolean(form.errors.notes)}
      >
        <ReportPhotos id={id} form={form} />
        <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      </Fold>
      <SaveButton form={form} done={t('results.saved')} />
      {report && (
        <DeleteButton
          form={form}
          question={t('results.deleteReport')}
          message={t('results.deleteReportMessage')}
          done={t('results.reportDeleted')}
          onDelete={() => deleteReport(services, report)}
        />
      )}
    </FormPage>
  )
}
