import { useState } from 'react'
import { describeDosing, useLastTakenDay, usePlan, type Plan } from '@/entities/medication'
import { amendmentsFor } from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { ListRow, Note, Segments, Stack, Text } from '@/shared/ui'
import { AmendmentForm } from './AmendmentForm'
import { NewDoseForm } from './NewDoseForm'

function ChangeForms({ lastTaken, ...given }: { plan: Plan; lastTaken: string }) {
  const router = useRouter()
  const today = useToday()
  // The forms build on the medication as it was opened, so a save cannot be laid on top of itself.
  const [plan] = useState(given.plan)
  const kinds = [...amendmentsFor(plan, today, lastTaken), 'dose', 'stop'] as const
  const [kind, setKind] = useState(kinds[0])
  const course = plan.timeline?.course

  const heading = (
    <>
      <Stack gap='xs'>
        <Text role='heading' variant='title'>
          {plan.medication.name}
        </Text>
        <Note variant='body'>{describeDosing(plan, today)}</Note>
        {course && (
          <ListRow
            icon='repeat'
            label={t('medications.changeCourse')}
            detail={t('medications.changeCourseHint', { name: course.name })}
            onPress={() => router.replace('Course', { id: course.id })}
          />
        )}
      </Stack>
      <Segments
        label={t('medications.change')}
        options={kinds.map(value => ({ value, label: t(`medications.amend.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </>
  )
  return kind === 'dose' ? (
    <NewDoseForm plan={plan} lastTaken={lastTaken} heading={heading} />
  ) : (
    <AmendmentForm {...{ kind, plan, lastTaken, heading }} />
  )
}

export function MedicationChangeScreen({ route }: ScreenProps<'MedicationChange'>) {
  const plan = usePlan(route.params.id)
  const lastTaken = useLastTakenDay(plan?.timeline ? [] : [route.params.id])
  return plan && lastTaken !== undefined ? <ChangeForms plan={plan} lastTaken={lastTaken} /> : null
}
