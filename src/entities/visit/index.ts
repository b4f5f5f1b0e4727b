export { openVisitWith, pastVisits, VISIT_NOTES_LIMIT, visits, type Visit } from './model/visit'
export { VisitLink } from './ui/VisitLink'
