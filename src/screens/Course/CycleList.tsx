import { cyclesUpTo, type Timeline } from '@/entities/course'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay } from '@/shared/lib'
import { Fact, Fold } from '@/shared/ui'

const DAYS_AHEAD = 365

export function CycleList({ timeline, today }: { timeline: Timeline; today: string }) {
  const named = (day: string) => formatBriefDay(day, today, 'full')
  const cycles = cyclesUpTo(timeline, timeline.cycles.count < Infinity ? '9999-12-31' : addDays(today, DAYS_AHEAD))
  return cycles.length > 0 ? (
    <Fold icon='calendar' label={t('courses.cycleDates')}>
      {cycles.map(({ cycle, from, to }) => (
        <Fact key={cycle} label={t('courses.cycleNumber', { cycle })}>
          {t('dates.range', { from: named(from), to: named(to) })}
        </Fact>
      ))}
    </Fold>
  ) : null
}
