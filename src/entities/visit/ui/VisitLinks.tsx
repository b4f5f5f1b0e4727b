import { useState } from 'react'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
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
      {newestFirst.slice(0, listed).map(({ id, day, doctorId, doctorName, finished, answers, notes }) => (
        <ListRow
          key={id}
          testID='visit'
          icon={finished ? 'file-text' : 'edit-3'}
          label={t('visits.visitOn', { day: formatDay(day) })}
          detail={joinParts([
            !doctorId && doctorName,
            !finished && t('visits.notFinished'),
            t('visits.answers', { count: answers.filter(({ answer }) => answer).length }),
            notes && t('visits.hasNotes'),
          ])}
          onPress={() =>
            doctorId && !finished
              ? router.navigate('VisitMode', { id, doctorId })
              : router.navigate('PastVisit', { id })
          }
        />
      ))}
      {hidden > 0 && (
        <ListRow
          icon='clock'
          label={t('visits.earlier', { count: hidden })}
          trailing={<Icon name='chevron-down' color='quiet' />}
          onPress={() => setListed(listed + MORE_AT_A_TIME)}
        />
      )}
    </>
  )
}
