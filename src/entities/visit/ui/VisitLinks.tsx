import { useState } from 'react'
import { countOf, formatDay, joinParts } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Icon, ListRow } from '@/shared/ui'
import type { Visit } from '../model/visit'

const MORE_AT_A_TIME = 10

/** The latest visit, and earlier ones on request. */
export function VisitLinks({ newestFirst }: { newestFirst: readonly Visit[] }) {
  const router = useRouter()
  const [listed, setListed] = useState(1)
  const hidden = newestFirst.length - listed

  return (
    <>
      {newestFirst.slice(0, listed).map(({ id, day, doctorId, doctorName, questionIds, notes }) => (
        <ListRow
          key={id}
          icon='file-text'
          label={`Visit on ${formatDay(day)}`}
          detail={joinParts([!doctorId && doctorName, countOf(questionIds.length, 'answer'), notes && 'notes'])}
          onPress={() => router.navigate('PastVisit', { id })}
        />
      ))}
      {hidden > 0 && (
        <ListRow
          icon='clock'
          label={countOf(hidden, 'earlier visit')}
          trailing={<Icon name='chevron-down' color='quiet' />}
          onPress={() => setListed(listed + MORE_AT_A_TIME)}
        />
      )}
    </>
  )
}
