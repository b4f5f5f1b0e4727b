import { useAddedRecord } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { PickerField, type FieldProps, type Option } from '@/shared/ui'
import { courses } from '../model/course'
import { useTimelines } from '../model/timeline'
import { describeCycles } from '../model/words'

export function CourseField({ onChange, ...field }: Omit<FieldProps<string | undefined>, 'label'>) {
  const router = useRouter()
  const nextId = useAddedRecord(courses, onChange)
  const options: Option<string | undefined>[] = [
    { value: undefined, label: t('courses.none') },
    ...useTimelines().map(({ course }) => ({ value: course.id, label: course.name, detail: describeCycles(course) })),
    { value: nextId, label: t('courses.add'), icon: 'plus' },
  ]
  return (
    <PickerField
      label={t('courses.course')}
      hint={options.find(({ value }) => value === field.value)?.detail}
      {...field}
      options={options}
      onChange={id => (id === nextId ? router.push('CourseEdit', { id }) : onChange(id))}
    />
  )
}
