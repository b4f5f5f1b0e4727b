import { carePlan, planFacts } from '@/entities/care-plan'
import { followUps, inDueOrder } from '@/entities/follow-up'
import { useGuideTitle } from '@/entities/guide'
import { t } from '@/shared/i18n'
import { useAll, useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Chip, Fact, HeroCard, Page, Section } from '@/shared/ui'
import { FollowUpCard } from './FollowUpCard'
import { Treatments } from './Treatments'

export function CarePlanScreen({ navigation }: ScreenProps<'CarePlan'>) {
  const plan = useSingle(carePlan)
  const { diagnosis, guideId, patientName } = plan
  const guideTitle = useGuideTitle(guideId)
  const { clinical, personal } = planFacts(plan)

  return (
    <Page>
      <HeroCard
        icon='clipboard'
        eyebrow={patientName}
        title={diagnosis ?? t('carePlan.noDiagnosis')}
        subtitle={diagnosis ? undefined : t('carePlan.allOptional')}
      >
        {guideId && guideTitle ? (
          <Chip
            icon='book-open'
            label={t('carePlan.guide', { title: guideTitle })}
            onPress={() => navigation.navigate('GuideDetail', { guideId })}
          />
        ) : null}
        {Object.entries({ ...clinical, ...personal }).map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
        <Button
          look='outlined'
          icon='edit-2'
          label={t('carePlan.editDiagnosis')}
          onPress={() => navigation.navigate('CarePlanEdit')}
        />
      </HeroCard>

      <Treatments />

      <Section title={t('followUps.title')}>
        {inDueOrder(useAll(followUps)).map(followUp => (
          <FollowUpCard key={followUp.id} followUp={followUp} />
        ))}
        <Button
          look='outlined'
          icon='plus'
          label={t('followUps.add')}
          onPress={() => navigation.navigate('FollowUpEdit', {})}
        />
      </Section>

      <Button icon='file-text' label={t('carePlan.summary')} onPress={() => navigation.navigate('TreatmentSummary')} />
    </Page>
  )
}
