export function CourseAppointments({ courseId }: { courseId: string }) {
  return courseId && null
}
