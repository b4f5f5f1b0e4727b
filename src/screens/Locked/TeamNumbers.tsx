import { carePlan, numbersOf } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { CallButton } from '@/features/call-team'
import { t } from '@/shared/i18n'
import { useAll, useSingle } from '@/shared/records'
import { Text } from '@/shared/ui'

export function TeamNumbers() {
  // A doctor's specialty would give the illness away.
  const named = useAll(doctors).map(({ name, phone }) => ({ name, phone }))
  const { first } = numbersOf(useSingle(carePlan), named)
  return first.length > 0 ? (
    <>
      <Text role='heading' variant='strong'>
        {t('shell.callTeam')}
      </Text>
      {first.map((number, index) => (
        <CallButton key={index} outlined {...number} />
      ))}
    </>
  ) : null
}
