import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SIZE } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { formatDay } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Disc, Note, RecordCard, Text } from '@/shared/ui'
import { isStopped, type Medication } from '../model/medication'
import { describeProgress } from '../model/progress'
import { describeChange, describeDosing } from '../model/words'
import { Photo } from './Photo'

export function MedicationCard({ medication, footer }: { medication: Medication; footer?: ReactNode }) {
  const router = useRouter()
  const today = useToday()
  const { id, name, photoUris, changes } = medication
  const stopped = isStopped(medication, today)
  const coming = !stopped && changes.find(({ from }) => from > today)

  return (
    <RecordCard
      testID='medication'
      leading={photoUris[0] ? <Photo path={photoUris[0]} style={styles.thumbnail} /> : <Disc icon='pill' />}
      footer={footer}
      onPress={() => router.navigate('MedicationEdit', { id })}
    >
      <Text variant='strong'>{name}</Text>
      <Text>{describeDosing(medication, today)}</Text>
      <Note variant='label' color={stopped ? 'quiet' : 'brand'}>
        {describeProgress(medication, today)}
      </Note>
      <Note>{coming && `From ${formatDay(coming.from)}: ${describeChange(coming, medication)}`}</Note>
    </RecordCard>
  )
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE.disc, height: SIZE.disc } })
