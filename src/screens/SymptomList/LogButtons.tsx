import { MEASURE_KEYS, measureName, MEASURES, type Measure } from '@/entities/measurement'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Columns, Disc, Stack, Text, Touchable, useDialogs, type Action, type IconName } from '@/shared/ui'

const [TEMPERATURE, WEIGHT, ...OTHER_MEASURES] = MEASURE_KEYS

function LogTile({ icon, label, spoken, onPress }: { icon: IconName; label: string; spoken: string; onPress: Action }) {
  return (
    <Touchable aria-label={spoken} onPress={onPress} style={useStyles().tile}>
      <Disc icon={icon} hue='blue' size={36} />
      <Text variant='label' centered>
        {label}
      </Text>
    </Touchable>
  )
}

/** Check in, the two everyday measures, and a menu of the rest. On the empty tab, Check in is not the main action. */
export function LogButtons({ quiet, onAddResults }: { quiet?: boolean; onAddResults: Action }) {
  const styles = useStyles()
  const router = useRouter()
  const { choose } = useDialogs()
  const logOf = (measure: Measure) => () => router.navigate('MeasurementEdit', { measure })

  const handleMore = async () => {
    const chosen = await choose<Action>(t('symptoms.logMore'), [
      { icon: 'file-text', label: t('results.add'), detail: t('results.addHint'), value: onAddResults },
      {
        icon: 'hash',
        label: t('counts.start'),
        detail: t('counts.startHint'),
        value: () => router.navigate('CounterEdit', {}),
      },
      ...OTHER_MEASURES.map(each => ({ icon: MEASURES[each].icon, label: measureName(each), value: logOf(each) })),
    ])
    await chosen?.value()
  }

  return (
    <Stack gap='sm' style={styles.wide}>
      <Columns fitted>
        <Button
          icon='check-circle'
          label={t('symptoms.checkIn')}
          look={quiet ? 'plain' : 'filled'}
          large={!quiet}
          onPress={() => router.navigate('CheckIn')}
        />
        {quiet && <Button icon='file-text' label={t('results.add')} look='plain' onPress={onAddResults} />}
      </Columns>
      <Columns>
        {[TEMPERATURE, WEIGHT].map(measure => (
          <LogTile
            key={measure}
            icon={MEASURES[measure].icon}
            label={measureName(measure)}
            spoken={t(`measurements.log.${measure}`)}
            onPress={logOf(measure)}
          />
        ))}
        <LogTile
          icon='more-horizontal'
          label={t('symptoms.more')}
          spoken={t('symptoms.logMore')}
          onPress={handleMore}
        />
      </Columns>
    </Stack>
  )
}

const useStyles = themedStyles(palette => ({
  wide: { alignSelf: 'stretch' },
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
  },
}))
