import { carePlan } from '@/entities/care-plan'
import { t } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { Banner, Button, type Action } from '@/shared/ui'

/** Asks for whichever of the team's numbers is not entered. */
export function MissingNumber({ onAdd }: { onAdd: Action }) {
  const { dayPhone, afterHoursPhone } = useSingle(carePlan)
  if (dayPhone) {
    return afterHoursPhone ? null : (
      <Banner icon='moon' title={t('team.askNightNumber')}>
        <Button look='outlined' tone='warning' icon='plus' label={t('team.addNightNumber')} onPress={onAdd} />
      </Banner>
    )
  }
  return (
    <Button
      look='outlined'
      icon='plus'
      label={t(afterHoursPhone ? 'team.addDayNumber' : 'team.addNumbers')}
      onPress={onAdd}
    />
  )
}
