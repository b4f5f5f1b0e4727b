import { CourseCard } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import {
  describeLimits,
  describeProgress,
  isScheduled,
  isStopped,
  prescriptionOn,
  ScheduleMonth,
  SchedulePreview,
  usePlan,
  type Plan,
} from '@/entities/medication'
import { CalendarButton } from '@/features/calendar-link'
import { DeleteMedicationButton } from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { useEditButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecord } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Button, Columns, Fact, Fold, HeroCard, Page, Section } from '@/shared/ui'
import { Changes } from './Changes'
import { DoseSections } from './DoseSections'
import { NextDose } from './NextDose'
import { Photos } from './Photos'

function MedicationPage({ plan }: { plan: Plan }) {
  const router = useRouter()
  const today = useToday()
  const { id, medication, timeline } = plan
  const { name, purpose, notes, doctorId, cancerTreatment, atClinic } = medication
  const { instructions, limits } = prescriptionOn(plan, today)
  const doctor = useRecord(doctors, doctorId)

  return (
    <Page>
      <HeroCard
        icon={atClinic ? 'drip' : 'pill'}
        eyebrow={joinParts([
          cancerTreatment && t('medications.cancerTreatment'),
          atClinic && t('medications.atClinic'),
        ])}
        title={name}
        subtitle={describeProgress(plan, today)}
      >
        <NextDose plan={plan} today={today} />
        <Fact label={t('medications.instructions')}>{instructions}</Fact>
        <Fact label={t('medications.limits')}>{describeLimits(limits)}</Fact>
        <Fact label={t('medications.purpose')}>{purpose}</Fact>
        <Columns fitted>
          <Button
            look='outlined'
            label={t('medications.history')}
            onPress={() => router.navigate('MedicationHistory', { id })}
          />
          {!isStopped(plan, today) && (
            <Button
              look='outlined'
              label={t('medications.pauseOrChange')}
              onPress={() => router.navigate('MedicationChange', { id })}
            />
          )}
        </Columns>
      </HeroCard>
      <Section title={t('schedule.title')}>
        <SchedulePreview plan={plan} withMonth={false} />
        {timeline && <CourseCard timeline={timeline} />}
        {isScheduled(plan) && (
          <Fold icon='calendar' label={t('schedule.showMonth')}>
            <ScheduleMonth plan={plan} />
          </Fold>
        )}
      </Section>
      <DoseSections plan={plan} />
      <Changes plan={plan} today={today} />
      <Fact label={t('medications.doctor')}>{doctor?.name}</Fact>
      <Fact label={t('common.notes')}>{notes}</Fact>
      <Photos medication={medication} />
      <CalendarButton id={id} />
      <Button
        look='outlined'
        icon='message-circle'
        label={t('common.askQuestion')}
        onPress={() => router.navigate('QuestionEdit', { medicationId: id, doctorId })}
      />
      <DeleteMedicationButton id={id} leave={router.goBack} />
    </Page>
  )
}

export function MedicationScreen({ route: { params }, navigation }: ScreenProps<'Medication'>) {
  const plan = usePlan(params.id)
  useEditButton(() => navigation.navigate('MedicationEdit', params))
  return plan && <MedicationPage plan={plan} />
}
