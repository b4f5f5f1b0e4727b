import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeDosing, describeLimits, prescriptionOn, type Plan } from '@/entities/medication'
import { describeUse, useRecentUse } from '@/entities/recent-use'
import { SPACE } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Columns, Detail, Icon, RecordCard, Text } from '@/shared/ui'
import { extraRow } from '../model/saveDoses'
import { useDoseActions } from './useDoseActions'

/** Blank lines hold the card's height while the doses are read. */
const UNREAD = { last: ' ', total: ' ' }

/** A medication with no set days: as needed, or so many times a week. */
export const UnscheduledCard = memo(function UnscheduledCard({ plan, named }: { plan: Plan; named?: boolean }) {
  const router = useRouter()
  const today = useToday()
  const { take, open } = useDoseActions()
  const use = useRecentUse(plan)
  const { id, name } = plan.medication
  const { instructions, limits } = prescriptionOn(plan, today)
  const { last, total } = use ? describeUse(plan, use, today) : UNREAD
  const labelled = (label: string) => ({ label, 'aria-label': joinParts([label, name], ', ') })

  return (
    <RecordCard
      testID='unscheduled'
      bar='violet'
      trailing={<Icon name='chevron-right' color='quiet' />}
      onPress={() => router.navigate('MedicationHistory', { id })}
      footer={
        <View style={styles.actions}>
          <Columns fitted>
            <Button
              look='outlined'
              icon='plus'
              {...labelled(t('doses.log'))}
              onPress={() => take(extraRow(plan, today), 'now')}
            />
            <Button look='plain' {...labelled(t('doses.logEarlier'))} onPress={() => open(extraRow(plan, today))} />
          </Columns>
        </View>
      }
    >
      {named && (
        <>
          <Text variant='strong'>{name}</Text>
          <Text>{describeDosing(plan, today)}</Text>
          <Detail icon='info'>{instructions}</Detail>
        </>
      )}
      <Detail icon='clock' color='text'>
        {last}
      </Detail>
      <Detail icon='bar-chart-2' color='text'>
        {total}
      </Detail>
      {named && (
        <Detail icon='tag' iconLabel={t('medications.limits')}>
          {describeLimits(limits)}
        </Detail>
      )}
    </RecordCard>
  )
})

const styles = StyleSheet.create({ actions: { padding: SPACE.md, paddingTop: 0 } })
