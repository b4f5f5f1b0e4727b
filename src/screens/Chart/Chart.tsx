import { useIsFocused } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useMemo } from 'react'
import { courseStatus, cyclesUpTo, useTimelines } from '@/entities/course'
import { useMilestoneLayer } from '@/entities/medication'
import { ChartPage, type ChartPageProps, type ChartSource } from '@/shared/chart'
import { useTextRoom, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import type { Stored } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { AddButton, Button, IconButton, type Action } from '@/shared/ui'

/** Those that have begun: any that is running, and then the newest. */
function useCourses() {
  const timelines = useTimelines()
  const today = useToday()
  return useMemo(
    () =>
      sortBy([...timelines].reverse(), timeline => Number(courseStatus(timeline, today) !== 'running'))
        .map(timeline => ({ ...timeline.course, cycles: cyclesUpTo(timeline, today) }))
        .filter(({ cycles }) => cycles.length > 0),
    [timelines, today],
  )
}

function Leave() {
  const router = useRouter()
  const focused = useIsFocused()
  useEffect(() => (focused ? router.goBack() : undefined), [router, focused])
  return null
}

interface ChartProps<T extends Stored> extends Pick<ChartPageProps<T>, 'lead' | 'children'> {
  /** Nothing once it has been deleted. The screen then closes. */
  source: ChartSource<T> | undefined
  addLabel: string
  onAdd: Action
  /** The spoken name of Edit, in the header. */
  editLabel?: string
  onEdit?: Action
}

/** The one chart screen, for a symptom, a measure, a test or a count. */
export function Chart<T extends Stored>(props: ChartProps<T>) {
  const { source, addLabel, onAdd, editLabel = t('common.edit'), onEdit, ...page } = props
  const router = useRouter()
  const layer = useMilestoneLayer()
  const courses = useCourses()
  const title = source?.name ?? ''
  const { cramped } = useTextRoom()

  useLayoutEffect(() => {
    // With enlarged text, the word would leave a long name no room.
    const headerRight = () =>
      onEdit &&
      (cramped ? (
        <IconButton icon='edit-2' label={editLabel} onPress={onEdit} />
      ) : (
        <Button look='plain' label={t('common.edit')} aria-label={editLabel} onPress={onEdit} />
      ))
    router.setOptions({ title, headerRight })
  }, [router, title, cramped, editLabel, onEdit])

  return source ? (
    <>
      <ChartPage {...page} {...{ source, layer, courses }} />
      <AddButton label={addLabel} onPress={onAdd} />
    </>
  ) : (
    <Leave />
  )
}
