import type { Plan } from '@/entities/medication'
import { describeUse, useRecentUse } from '@/entities/recent-use'
import type { ReportRow } from '@/features/call-team'
import { useToday } from '@/shared/device'
import { isolate } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Card, Note, Stack, Text } from '@/shared/ui'

function RecentUse({ plan }: { plan: Plan }) {
  const [use, today] = [useRecentUse(plan), useToday()]
  const words = use && describeUse(plan, use, today)
  return <Note>{joinParts([words?.total, words?.last], '\n')}</Note>
}

export function ReportCard({ row: { hue, title, text, lines, unscheduled } }: { row: ReportRow }) {
  return (
    <Card bar={hue} testID='report-row'>
      <Stack gap='xs' accessible>
        <Text variant='strong'>{isolate(title)}</Text>
        <Text>{text}</Text>
        <Note>{joinParts(lines, '\n')}</Note>
        {unscheduled && <RecentUse plan={unscheduled} />}
      </Stack>
    </Card>
  )
}
