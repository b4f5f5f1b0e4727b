import { useLayoutEffect, useState } from 'react'
import { describePlace } from '@/entities/course'
import {
  amendmentValues,
  courseAmendmentRules,
  movesOf,
  saveCourses,
  useCourseSituation,
  type CourseAmendment,
  type CourseSituation,
  type Move,
} from '@/features/plan-course'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Card, Fact, FormPage, Note, Section, Stack, SwitchRow, Text, TextField } from '@/shared/ui'
import { AmendmentFields } from './AmendmentFields'

const factsOf = (moves: readonly Move[]) =>
  moves.map(({ name, text }, index) => (
    <Fact key={index} label={name}>
      {text}
    </Fact>
  ))

function AmendmentForm({ kind, ...given }: { kind: CourseAmendment; situation: CourseSituation }) {
  const services = useServices()
  // The form builds on the course as it was opened, so a save cannot be laid on top of itself.
  const [situation] = useState(given.situation)
  const { timeline, today } = situation
  const form = useForm({
    initial: amendmentValues(situation),
    rules: ({ values }) => courseAmendmentRules(kind, situation, values).transform(edit => ({ edit, ...values })),
    save: ({ edit, moveAppointments }) => saveCourses(services, edit, moveAppointments),
  })
  const edit = courseAmendmentRules(kind, situation, form.values).safeParse(form.values).data
  const moves = edit && movesOf(services.records, edit, today)

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Stack gap='xs'>
        <Text role='heading' variant='title'>
          {timeline.course.name}
        </Text>
        <Note variant='body'>{describePlace(timeline, today)}</Note>
      </Stack>
      <AmendmentFields kind={kind} situation={situation} form={form} />
      {kind !== 'resume' && <TextField label={t('medications.reason')} {...form.field('reason')} />}
      {moves && (
        <Section title={t('courses.whatMoves')}>
          <Card accent testID='moves'>
            {factsOf(moves.doses)}
            <Note>{t(moves.doses.length > 0 ? 'courses.loggedStay' : 'courses.nothingMoves')}</Note>
          </Card>
          {moves.appointments.length > 0 && (
            <Card testID='appointment-moves'>
              <SwitchRow
                label={t('courses.moveAppointments')}
                hint={t('courses.bookingUnchanged')}
                {...form.field('moveAppointments')}
              />
              {form.values.moveAppointments && factsOf(moves.appointments)}
            </Card>
          )}
        </Section>
      )}
      <SaveButton form={form} done={t('medications.changeSaved')} />
    </FormPage>
  )
}

export function CourseChangeScreen({ route, navigation }: ScreenProps<'CourseChange'>) {
  const { id, kind } = route.params
  const situation = useCourseSituation(id)
  useLayoutEffect(() => navigation.setOptions({ title: t(`courses.title.${kind}`) }), [navigation, kind])
  return situation && <AmendmentForm kind={kind} situation={situation} />
}
