import { memo } from 'react'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Columns } from '@/shared/ui'

export function AddCourseButton() {
  const router = useRouter()
  return (
    <Button look='plain' icon='repeat' label={t('courses.add')} onPress={() => router.navigate('CourseEdit', {})} />
  )
}

export const ListActions = memo(function ListActions() {
  const router = useRouter()
  return (
    <Columns fitted>
      <AddCourseButton />
      <Button look='plain' icon='printer' label={t('doseChart.title')} onPress={() => router.navigate('DoseChart')} />
    </Columns>
  )
})
