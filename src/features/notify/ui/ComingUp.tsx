import { describeWhen } from '@/entities/appointment'
import { useNow, useTextRoom, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, formatNearInstant } from '@/shared/lib'
import { Card, Disc, Note, Row, Section, Stack, Text } from '@/shared/ui'
import { useNotifierState } from '../model/notifier'
import type { Occasion } from '../model/occasions'
import type { Wording } from '../model/topic'

const LISTED = 4

const LOOKS = {
  doses: { icon: 'pill', hue: 'brand' },
  appointment: { icon: 'calendar', hue: 'blue' },
  refill: { icon: 'package', hue: 'violet' },
  checkIn: { icon: 'activity', hue: 'teal' },
} as const

/** An appointment's own time is given, so that the time of its reminder is not taken for it. */
function describePurpose({ topic, title, body }: Wording): string {
  if (topic.kind === 'appointment') {
    return t('reminders.aheadOf', { name: title, when: describeWhen(topic) })
  }
  return topic.kind === 'doses' ? body : title
}

function OccasionRow({ at, word }: Occasion) {
  const today = useToday()
  const { cramped } = useTextRoom()
  const wording = word(true)
  return (
    <Row gap='md' accessible testID='coming-reminder'>
      {!cramped && <Disc {...LOOKS[wording.topic.kind as keyof typeof LOOKS]} size={40} />}
      <Stack gap='xs' grow>
        <Text variant='strong'>{formatNearInstant(at, today, 'full')}</Text>
        <Note>{describePurpose(wording)}</Note>
      </Stack>
    </Row>
  )
}

/** The next few notifications, with what each is for even when its own text is neutral. */
export function ComingUp() {
  const now = useNow()
  const coming = useNotifierState(state => (state.trouble === 'denied' ? undefined : state.coming))
  const endsAt = useNotifierState(state => state.endsAt)
  const listed = coming?.filter(({ at }) => at > now).slice(0, LISTED)
  if (!listed) {
    return null
  }

  return (
    <Section title={t('reminders.comingUp')}>
      {listed.length > 0 ? (
        <Card>
          <Stack>
            {listed.map(occasion => (
              <OccasionRow key={occasion.id} {...occasion} />
            ))}
          </Stack>
        </Card>
      ) : (
        <Note variant='body'>{t('reminders.nothingComing')}</Note>
      )}
      <Note>{endsAt && t('reminders.setUntil', { day: formatDay(dayOf(endsAt)) })}</Note>
    </Section>
  )
}
