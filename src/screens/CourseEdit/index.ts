export { CourseEditScreen } from './CourseEditScreen'
