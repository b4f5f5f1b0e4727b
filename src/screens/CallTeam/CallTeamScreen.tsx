import { carePlan, feverThresholdOf } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { convert, formatReading, isRecentFever, measurements } from '@/entities/measurement'
import { useNow } from '@/shared/device'
import { dayOf, formatNearInstant, instantsOf, joinParts, lastDays } from '@/shared/lib'
import { useAll, useLog, useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Banner, Button, Card, Fact, Note, Page, Stack, Text } from '@/shared/ui'
import { CallButton } from './CallButton'
import { NurseFacts } from './NurseFacts'

function FeverBanner() {
  const now = useNow()
  const plan = useSingle(carePlan)
  const threshold = feverThresholdOf(plan)
  const recent = useLog(measurements, { parentIds: ['temperature'], from: instantsOf(lastDays(3, dayOf(now))).from })
  const fever = recent?.findLast(entry => isRecentFever(entry, threshold, now))
  const whose = plan.feverThreshold ? 'your team’s' : 'the CDC’s'

  return fever ? (
    <Banner
      urgent
      tone='danger'
      icon='thermometer'
      title={`${formatReading(fever)} is at or above ${whose} threshold for calling, ${formatReading(convert(threshold, fever.unit))}`}
      message={`Logged: ${formatNearInstant(fever.recordedAt, dayOf(now))}`}
    />
  ) : null
}

export function CallTeamScreen({ navigation }: ScreenProps<'CallTeam'>) {
  const { dayPhone, afterHoursPhone, instructions, feverThreshold } = useSingle(carePlan)
  const team = [
    { label: 'Day number', phone: dayPhone },
    { label: 'After-hours number', phone: afterHoursPhone },
  ]
  const ofDoctors = useAll(doctors).map(({ name, specialty, phone }) => ({
    label: joinParts([name, specialty]),
    phone,
  }))
  const isSetUp = Boolean(dayPhone ?? afterHoursPhone)
  const numbers = (isSetUp ? team : ofDoctors).flatMap(({ label, phone }) => (phone ? [{ label, phone }] : []))
  const handleEdit = () => navigation.navigate('TeamEdit')

  return (
    <Page>
      <FeverBanner />
      <Stack gap='sm'>
        {numbers.map((number, index) => (
          <CallButton key={index} {...number} />
        ))}
        {!isSetUp && <Button look='outlined' icon='plus' label='Add my team’s numbers' onPress={handleEdit} />}
      </Stack>
      {(instructions ?? feverThreshold) ? (
        <Card accent>
          <Fact label='My team’s instructions'>{instructions}</Fact>
          <Fact label='My team’s fever threshold'>
            {feverThreshold && `${formatReading(feverThreshold)} or higher`}
          </Fact>
        </Card>
      ) : null}
      {!feverThreshold && (
        <Card>
          <Text>
            During chemotherapy, a temperature of 100.4&nbsp;°F (38&nbsp;°C) or higher, or feeling unwell, is a reason
            to call your care team at once, day or night.
          </Text>
          <Note>
            From the US Centers for Disease Control and Prevention (CDC). Your own team’s instructions come first.
          </Note>
        </Card>
      )}
      <Note>Nobody monitors this log. In an emergency, call your local emergency number.</Note>
      <NurseFacts />
      <Button
        look='outlined'
        icon='thermometer'
        label='Log temperature'
        onPress={() => navigation.push('MeasurementEdit', { measure: 'temperature' })}
      />
      <Button look='outlined' icon='edit-2' label='Edit these details' onPress={handleEdit} />
    </Page>
  )
}
