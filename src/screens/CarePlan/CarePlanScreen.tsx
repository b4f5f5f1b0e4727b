import {
  carePlan,
  describeTreatment,
  followUps,
  inDateOrder,
  inDueOrder,
  planFacts,
  treatments,
} from '@/entities/care-plan'
import { useGuideTitle } from '@/entities/guide'
import { useAll, useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Chip, Fact, HeroCard, Note, Page, RecordCard, Section, Text } from '@/shared/ui'
import { FollowUpCard } from './FollowUpCard'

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
        title={diagnosis ?? 'Your diagnosis and goals'}
        subtitle={diagnosis ? undefined : 'All optional, and in your own words.'}
      >
        {guideId && guideTitle ? (
          <Chip
            icon='book-open'
            label={`Guide: ${guideTitle}`}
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
          label='Edit diagnosis and goals'
          onPress={() => navigation.navigate('CarePlanEdit')}
        />
      </HeroCard>

      <Section title='Treatments' aside='Drugs come from Medications'>
        {inDateOrder(useAll(treatments)).map(treatment => (
          <RecordCard key={treatment.id} onPress={() => navigation.navigate('TreatmentEdit', { id: treatment.id })}>
            <Text variant='strong'>{treatment.name}</Text>
            <Note>{describeTreatment(treatment)}</Note>
          </RecordCard>
        ))}
        <Button
          look='outlined'
          icon='plus'
          label='Add treatment'
          onPress={() => navigation.navigate('TreatmentEdit', {})}
        />
      </Section>

      <Section title='Follow-up tests'>
        {inDueOrder(useAll(followUps)).map(followUp => (
          <FollowUpCard key={followUp.id} followUp={followUp} />
        ))}
        <Button
          look='outlined'
          icon='plus'
          label='Add follow-up'
          onPress={() => navigation.navigate('FollowUpEdit', {})}
        />
      </Section>

      <Button icon='file-text' label='Treatment summary' onPress={() => navigation.navigate('TreatmentSummary')} />
    </Page>
  )
}
