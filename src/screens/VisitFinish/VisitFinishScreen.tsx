import { appointments, describeWhen, WhenField, type When } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { forVisitWith, questions } from '@/entities/question'
import { visits } from '@/entities/visit'
import { bookingsAround, finishRules, finishVisit, lastUnwrittenDay } from '@/features/hold-visit'
import { useNow } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, formatTime } from '@/shared/lib'
import { useAll, useRecord, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Card, Chip, DayField, Fact, FormPage, SwitchRow, Text } from '@/shared/ui'

export function VisitFinishScreen({ route: { params: held }, navigation }: ScreenProps<'VisitFinish'>) {
  const services = useServices()
  const now = useNow()
  const { doctorId } = held
  const name = useRecord(doctors, doctorId)?.name ?? ''
  const carried = forVisitWith(useAll(questions), [doctorId]).length
  const day = useRecord(visits, held.id)?.day ?? held.day ?? dayOf(now)

  const form = useForm({
    initial: { day, seenEarly: false, next: undefined as When | undefined },
    rules: finishRules,
    save: clean => finishVisit(services, held, clean),
  })
  const booked = useAll(appointments)
  const { later, next } = bookingsAround(booked, { doctorId, ...form.values }, now)
  const likelyDay = lastUnwrittenDay(booked, { doctorId, day }) ?? form.values.day

  return (
    <FormPage failedChecks={form.failedChecks}>
      <DayField label={t('visits.date')} {...form.field('day')} />
      {likelyDay !== form.values.day && (
        <Chip
          icon='calendar'
          label={t('visits.wasOn', { day: formatDay(likelyDay) })}
          onPress={() => form.set({ day: likelyDay })}
        />
      )}
      {later?.session.time ? (
        <SwitchRow
          label={t('visits.seenEarly', { time: formatTime(later.session.time) })}
          {...form.field('seenEarly')}
        />
      ) : null}
      <Text role='heading' variant='heading'>
        {t('visits.whenNext', { name })}
      </Text>
      {next && (
        <Card accent>
          <Fact label={t('visits.alreadyBooked')}>{describeWhen(next.session, dayOf(now))}</Fact>
        </Card>
      )}
      <WhenField
        label={t('doctors.next')}
        hint={t(next ? 'visits.anotherHint' : 'visits.nextHint')}
        {...form.field('next')}
      />
      {carried > 0 && <Text>{t('visits.carried', { count: carried })}</Text>}
      <SaveButton
        form={form}
        label={t('visits.finishButton')}
        done={t('visits.finished')}
        onLeave={() => navigation.popToTop()}
      />
    </FormPage>
  )
}
