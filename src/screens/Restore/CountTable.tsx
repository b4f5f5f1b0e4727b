import { View } from 'react-native'
import type { Backup, Contents } from '@/features/back-up'
import { SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { capitalised, formatNumber } from '@/shared/lib'
import { Note, Row, Text } from '@/shared/ui'

export interface Checked {
  backup: Backup
  onPhone: Contents
}

export function countsOf({ backup, onPhone }: Checked) {
  const ofKinds = backup.sets.map(({ kind, records }) => ({
    label: t(kind.label),
    inFile: records.length,
    here: onPhone.sets.find(set => set.kind === kind)?.records.length ?? 0,
  }))
  const ofPhotos = { label: t('backup.photos'), inFile: backup.photos.length, here: onPhone.photoPaths.length }
  return [...ofKinds, ofPhotos].filter(({ inFile, here }) => inFile + here > 0)
}

/** The backup beside this phone, so that it is plain which holds more. */
export function CountTable({ counts }: { counts: ReturnType<typeof countsOf> }) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  const compares = counts.some(({ here }) => here > 0)
  return (
    <View>
      {compares && !cramped && (
        <Row aria-hidden style={styles.head}>
          <Note style={styles.number}>{t('backup.inFile')}</Note>
          <Note style={styles.number}>{t('backup.onPhone')}</Note>
        </Row>
      )}
      {counts.map(({ label, inFile, here }) => {
        const shown = { records: capitalised(label), inFile: formatNumber(inFile), here: formatNumber(here) }
        const sentence = t(compares ? 'backup.countsLine' : 'backup.countLine', shown)
        return cramped ? (
          <Text key={label} style={styles.row}>
            {sentence}
          </Text>
        ) : (
          <Row key={label} accessible role='group' aria-label={sentence} style={styles.row}>
            <Text style={styles.name}>{shown.records}</Text>
            <Text style={styles.number}>{shown.inFile}</Text>
            {compares && (
              <Text style={styles.number} {...(here > inFile && { variant: 'strong', color: 'warning' })}>
                {shown.here}
              </Text>
            )}
          </Row>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  head: { justifyContent: 'flex-end', paddingBottom: SPACE.xs },
  row: { paddingVertical: SPACE.xs, borderTopWidth: 1, borderColor: palette.rule },
  name: { flex: 1 },
  number: { width: '22%', textAlign: 'right' },
}))
