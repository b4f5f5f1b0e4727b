export { deleteCourse, saveCourses } from './model/actions'
export {
  amendmentValues,
  courseAmendmentRules,
  courseAmendments,
  FOLLOWER_CHOICES,
  placesToDelay,
  placesToResume,
} from './model/amending'
export type { AmendmentValues as CourseAmendmentValues, CourseAmendment, CourseSituation } from './model/amending'
export { correctionOf, courseRules, courseValues, possibleForerunners } from './model/courseForm'
export { movesOf, type Move } from './model/moves'
export { useCourseSituation } from './model/useCourseSituation'
export { useCourseSave } from './ui/useCourseSave'
