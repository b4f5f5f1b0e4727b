import { useToday } from '@/shared/device'
import { useRouter } from '@/shared/routes'
import { Disc, Note, RecordCard, Text } from '@/shared/ui'
import { courseStatus } from '../model/progress'
import type { Timeline } from '../model/timeline'
import { describeCycles, describePlace } from '../model/words'

export function CourseCard({ timeline }: { timeline: Timeline }) {
  const router = useRouter()
  const today = useToday()
  const { course } = timeline
  return (
    <RecordCard
      testID='course'
      leading={<Disc icon='repeat' hue='teal' />}
      onPress={() => router.push('Course', { id: course.id })}
    >
      <Text variant='strong'>{course.name}</Text>
      <Text>{describeCycles(course)}</Text>
      <Note variant='label' color={courseStatus(timeline, today) === 'finished' ? 'quiet' : 'brand'}>
        {describePlace(timeline, today)}
      </Note>
    </RecordCard>
  )
}
