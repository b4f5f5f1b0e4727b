import { memo } from 'react'
import { countEntries, counterName, useTally, type Counter } from '@/entities/count'
import { useChartAhead } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Card, Columns, Note, RecordCard, Stack, Text, useToast } from '@/shared/ui'
import { countNow } from '../model/actions'

function CountButton({ counter, times }: { counter: Counter; times: 0 | 1 }) {
  const services = useServices()
  const toast = useToast()
  const name = counterName(counter)

  const handlePress = async () =>
    toast.show(t(times ? 'counts.added' : 'counts.noneLogged'), await countNow(services, counter.id, times))

  return times ? (
    <Button
      look='outlined'
      icon='plus'
      label={t('counts.addOne')}
      aria-label={t('counts.addOneTo', { name })}
      onPress={handlePress}
    />
  ) : (
    <Button look='outlined' label={t('counts.logNone')} onPress={handlePress} />
  )
}

function Tally({ tally }: { tally: ReturnType<typeof useTally> }) {
  const known = tally?.total !== undefined
  return (
    <>
      <Text variant='heading' color={known ? 'violet' : 'quiet'}>
        {tally?.today ?? ' '}
      </Text>
      <Note>{tally?.since ?? ' '}</Note>
    </>
  )
}

/** Today's total, with the button that adds one. Opens the chart. */
export const CountCard = memo(function CountCard({ counter }: { counter: Counter }) {
  const router = useRouter()
  useChartAhead(countEntries, counter.id)
  return (
    <RecordCard
      testID='count'
      control={counter.followed && <CountButton counter={counter} times={1} />}
      onPress={() => router.navigate('CountChart', { counterId: counter.id })}
    >
      <Text variant='strong'>{counterName(counter)}</Text>
      <Tally tally={useTally(counter.id)} />
    </RecordCard>
  )
})

/** Leads a count's chart. */
export function CountToday({ counter }: { counter: Counter }) {
  const tally = useTally(counter.id)
  return (
    <Card bar='violet' testID='count-today'>
      <Stack gap='xs' accessible>
        <Tally tally={tally} />
      </Stack>
      <Columns fitted>
        <CountButton counter={counter} times={1} />
        {tally && tally.total === undefined && <CountButton counter={counter} times={0} />}
      </Columns>
    </Card>
  )
}
