export { closeReportDraft, reportDrafts, saveReportDraft } from './model/draft'
export { deleteReport, saveReport } from './model/reportActions'
export {
  REPORT_PHOTOS,
  reportRules,
  reportValues,
  unitFor,
  withPickedUnit,
  type ReportValues,
} from './model/reportForm'
export { deleteTest, followTest, rangeUnitOf, saveTest, testRules, testValues } from './model/testActions'
export { useResultQuestions } from './ui/useResultQuestions'
