export { lastVisitBefore, openVisitWith, pastVisits, VISIT_NOTES_LIMIT, visits, type Visit } from './model/visit'
export { VisitLinks } from './ui/VisitLinks'
