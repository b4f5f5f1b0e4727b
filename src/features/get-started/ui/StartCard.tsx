import { startCard } from '@/entities/guide'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useRecords, useSingle } from '@/shared/records'
import { Columns, Disc, IconButton, Note, Row, Stack, Text, Touchable, useToast } from '@/shared/ui'
import { useStartSteps, type StartStep } from '../model/useStartSteps'

function StepTile({ step: { label, icon, hue, done, open } }: { step: StartStep }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={done ? t('start.stepDone', { step: label }) : label} onPress={open} style={styles.tile}>
      {done ? <Disc icon='check' size={28} filled /> : <Disc icon={icon} size={28} hue={hue} />}
      <Text variant='label'>{label}</Text>
    </Touchable>
  )
}

function Steps() {
  const styles = useStyles()
  const records = useRecords()
  const toast = useToast()
  const steps = useStartSteps()
  const done = steps.filter(step => step.done).length

  const setDismissed = (dismissed: boolean) => records.change(change => change.patchSingle(startCard, { dismissed }))
  const handleDismiss = async () => {
    await setDismissed(true)
    toast.show(t('start.dismissed'), () => setDismissed(false))
  }

  return done === steps.length ? null : (
    <Stack testID='start-here' gap='sm' style={styles.card}>
      <Row style={styles.top}>
        <Row wrap grow>
          <Text role='heading' variant='heading'>
            {t('start.title')}
          </Text>
          <Note>{t('start.progress', { done, total: steps.length })}</Note>
        </Row>
        <IconButton icon='x' color='quiet' label={t('start.dismiss')} onPress={handleDismiss} />
      </Row>
      {[steps.slice(0, 2), steps.slice(2)].map((pair, row) => (
        <Columns key={row}>
          {pair.map(step => (
            <StepTile key={step.icon} step={step} />
          ))}
        </Columns>
      ))}
    </Stack>
  )
}

/** Shows a new user where to begin, until they have done it all or dismissed it. */
export function StartCard() {
  return useSingle(startCard).dismissed ? null : <Steps />
}

const useStyles = themedStyles(palette => ({
  card: { padding: SPACE.sm, borderRadius: CORNER.sheet, backgroundColor: palette.brandTint },
  top: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm, marginRight: -SPACE.xs, paddingLeft: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
  },
}))
