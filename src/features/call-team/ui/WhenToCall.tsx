import { carePlan } from '@/entities/care-plan'
import { formatReading } from '@/entities/measurement'
import { t } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { Card, Fact, Note, Text } from '@/shared/ui'

/** The team's own instructions, and the CDC's until the team has given a threshold. */
export function WhenToCall() {
  const { instructions, feverThreshold } = useSingle(carePlan)
  return (
    <>
      {(instructions ?? feverThreshold) ? (
        <Card accent>
          <Fact label={t('team.field.instructions')}>{instructions}</Fact>
          <Fact label={t('team.teamThreshold')}>
            {feverThreshold && t('team.orHigher', { reading: formatReading(feverThreshold) })}
          </Fact>
        </Card>
      ) : null}
      {!feverThreshold && (
        <Card>
          <Text>{t('team.cdcAdvice')}</Text>
          <Note>{t('team.cdcSource')}</Note>
        </Card>
      )}
      <Note>{t('team.unmonitored')}</Note>
    </>
  )
}
