import { View } from 'react-native'
import { formatValue, isSameUnit, testName, type LabReport, type LabResult, type LabTest } from '@/entities/result'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { NO_FIGURE } from '@/shared/chart'
import { useTextRoom, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatBriefDay, formatDay } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Icon, Note, Text, Touchable } from '@/shared/ui'

interface ResultTableProps {
  tests: readonly LabTest[]
  reports: readonly LabReport[]
  /** Nothing while they are being read. */
  results: readonly LabResult[] | undefined
}

/** Every value is as it was entered. One in another unit than its row's says so. */
export function ResultTable({ tests, reports, results }: ResultTableProps) {
  const styles = useStyles()
  const router = useRouter()
  const today = useToday()
  const { cramped } = useTextRoom()
  const [row, name, cell] = cramped ? [] : [styles.row, styles.name, styles.cell]

  const rows = tests.flatMap(test => {
    const cells = reports.map(({ id }) => results?.find(each => each.testId === test.id && each.reportId === id))
    const { unit } = cells.findLast(result => result?.digits) ?? test
    return test.followed || cells.some(Boolean) ? { test, cells, unit } : []
  })

  return (
    <View role='table' aria-label={t('results.byDate')} style={styles.table}>
      <View role='row' style={[row, styles.head]}>
        <View role='columnheader' style={[name, styles.padded]}>
          <Note variant='label'>{t('results.test')}</Note>
        </View>
        {reports.map(({ id, day, photoUris }) => (
          <View key={id} role='columnheader' style={cell}>
            <Touchable
              aria-label={t('results.reportOf', { day: formatDay(day) })}
              onPress={() => router.navigate('ReportEdit', { id })}
              style={styles.centered}
            >
              <Text variant='label' color='teal' centered>
                {formatBriefDay(day, today)}
              </Text>
              {photoUris.length > 0 && <Icon name='camera' size={14} color='teal' />}
            </Touchable>
          </View>
        ))}
      </View>
      {rows.map(({ test, cells, unit }) => (
        <View key={test.id} role='row' style={[row, styles.ruled]}>
          <View role='rowheader' style={name}>
            <Touchable onPress={() => router.navigate('ResultChart', { testId: test.id })} style={styles.padded}>
              <Text variant='label'>{testName(test)}</Text>
              <Note variant='caption'>{unit}</Note>
            </Touchable>
          </View>
          {cells.map((result, index) => (
            <View key={index} role='cell' style={[cell, styles.centered]}>
              <Text variant={result?.words ? 'caption' : 'strong'} color={result ? 'text' : 'quiet'} centered>
                {result ? formatValue(result) : results && NO_FIGURE}
              </Text>
              <Note variant='caption' centered>
                {result?.digits && !isSameUnit(result.unit, unit) && (result.unit ?? t('results.noUnit'))}
              </Note>
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
  },
  head: { backgroundColor: palette.tealTint },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: palette.rule },
  name: { width: 124, justifyContent: 'center' },
  cell: { flex: 1, borderLeftWidth: 1, borderColor: palette.rule },
  padded: { padding: SPACE.sm },
  centered: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.xs },
}))
