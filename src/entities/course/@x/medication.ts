export { courses, type Course } from '../model/course'
export { courseStatus, cyclesUpTo, placeOn } from '../model/progress'
export { timelineOf, type Timeline } from '../model/timeline'
export { courseEvents, describePlace } from '../model/words'
