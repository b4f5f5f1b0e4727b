export { CourseScreen } from './CourseScreen'
