import { describeLeft, describeRunOut, type Stock } from '@/entities/supply'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatBriefDay } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Card, Columns, Detail, Text } from '@/shared/ui'

export function SupplyCard({ stock }: { stock: Stock }) {
  const router = useRouter()
  const today = useToday()
  const { low, noticeDay, uncertain } = stock
  const { id } = stock.supply
  return (
    <Card testID='supply' bar={low || uncertain ? 'warning' : 'blue'}>
      <Text variant='heading'>{describeLeft(stock)}</Text>
      <Detail icon={uncertain ? 'alert-circle' : 'calendar'} color={uncertain ? 'warning' : 'text'}>
        {describeRunOut(stock, today)}
      </Detail>
      <Detail icon='bell' color={low ? 'warning' : 'quiet'}>
        {low ? t('doses.refillNow') : noticeDay && t('doses.noticeOn', { day: formatBriefDay(noticeDay, today) })}
      </Detail>
      <Columns fitted>
        <Button
          look='outlined'
          icon='plus'
          label={t('doses.refill')}
          onPress={() => router.navigate('Refill', { id })}
        />
        <Button look='plain' label={t('doses.editSupply')} onPress={() => router.navigate('SupplyEdit', { id })} />
      </Columns>
    </Card>
  )
}
