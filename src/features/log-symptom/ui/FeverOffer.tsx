import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Card, Columns, Text, useDialogs } from '@/shared/ui'

/** Stands beside the symptom Fever or Chills. */
export function FeverOffer() {
  const router = useRouter()
  return (
    <Card accent testID='fever-offer'>
      <Text>{t('symptoms.feverOffer')}</Text>
      <Columns fitted>
        <Button
          icon='thermometer'
          label={t('measurements.log.temperature')}
          onPress={() => router.push('MeasurementEdit', { measure: 'temperature' })}
        />
        <Button look='outlined' icon='phone' label={t('symptoms.callTeam')} onPress={() => router.push('CallTeam')} />
      </Columns>
    </Card>
  )
}

/** The same offer as a question. Says whether it was taken up. */
export function useFeverOffer() {
  const router = useRouter()
  const { ask } = useDialogs()
  return async (way: 'push' | 'replace') => {
    const leave = await ask(
      { title: t('symptoms.feverTitle'), message: t('symptoms.feverOffer'), no: t('common.notNow') },
      [
        {
          label: t('measurements.log.temperature'),
          value: () => router[way]('MeasurementEdit', { measure: 'temperature' }),
        },
        { label: t('symptoms.callTeam'), value: () => router[way]('CallTeam') },
      ],
    )
    leave?.()
    return leave !== undefined
  }
}
