import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SIZE } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay } from '@/shared/lib'
import { Photo } from '@/shared/photos'
import { useRouter } from '@/shared/routes'
import { Disc, Note, RecordCard, Text } from '@/shared/ui'
import { milestonesOf } from '../model/milestones'
import type { Plan } from '../model/plan'
import { describeProgress } from '../model/progress'
import { isStopped } from '../model/schedule'
import { describeDosing } from '../model/words'

const MOST_COMING = 3

export function MedicationCard({ plan, footer }: { plan: Plan; footer?: ReactNode }) {
  const router = useRouter()
  const today = useToday()
  const { id, name, photoUris, atClinic } = plan.medication
  const stopped = isStopped(plan, today)
  const ahead = stopped ? [] : milestonesOf(plan, { from: addDays(today, 1), to: '9999-12-31' })
  const coming = ahead.filter(({ kind }) => !['start', 'resume', 'course', 'stop'].includes(kind))
  const disc = atClinic ? <Disc icon='drip' hue='teal' /> : <Disc icon='pill' />
  return (
    <RecordCard
      testID='medication'
      leading={photoUris[0] ? <Photo path={photoUris[0]} style={styles.thumbnail} /> : disc}
      footer={footer}
      onPress={() => router.navigate('Medication', { id })}
    >
      <Text variant='strong'>{name}</Text>
      <Text>{describeDosing(plan, today)}</Text>
      <Note variant='label' color={stopped ? 'quiet' : 'brand'}>
        {describeProgress(plan, today)}
      </Note>
      {coming.slice(0, MOST_COMING).map(({ day, text }, index) => (
        <Note key={index}>{t('medications.fromDay', { day: formatBriefDay(day, today), text })}</Note>
      ))}
      <Note>{coming.length > MOST_COMING && t('medications.moreChanges', { count: coming.length - MOST_COMING })}</Note>
    </RecordCard>
  )
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE.disc, height: SIZE.disc } })
