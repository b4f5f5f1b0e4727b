import { countOf, formatDay, joinParts } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { ListRow } from '@/shared/ui'
import type { Visit } from '../model/visit'

export function VisitLink({ visit }: { visit: Visit }) {
  const router = useRouter()
  const { id, day, doctorId, doctorName, questionIds, notes } = visit
  return (
    <ListRow
      label={`Visit on ${formatDay(day)}`}
      detail={joinParts([!doctorId && doctorName, countOf(questionIds.length, 'answer'), notes && 'notes'])}
      onPress={() => router.navigate('PastVisit', { id })}
    />
  )
}
