import type { Plan } from '@/entities/medication'
import { useRecentUse } from '@/features/take-dose'
import type { ReportRow } from '@/features/call-team'
import { useNow } from '@/shared/device'
import { isolate } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Card, Note, Stack, Text } from '@/shared/ui'

function RecentUse({ plan }: { plan: Plan }) {
  const words = useRecentUse(plan, useNow())
  return <Note>{joinParts([words.count, words?.last], '\n')}</Note>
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
