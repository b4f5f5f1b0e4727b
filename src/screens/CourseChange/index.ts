export { CourseChangeScreen } from './CourseChangeScreen'
