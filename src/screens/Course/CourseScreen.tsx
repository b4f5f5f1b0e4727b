import {
  CourseBar,
  CourseCard,
  courseDays,
  courseEvents,
  describeCycles,
  describePlace,
  useTimelines,
  type CourseEvent,
} from '@/entities/course'
import { MedicationCard, usePlans } from '@/entities/medication'
import {
  courseAmendments,
  deleteCourse,
  useCourseSave,
  useCourseSituation,
  type CourseSituation,
} from '@/features/plan-course'
import { DeleteButton, useEditButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Button, Columns, DatedList, HeroCard, Note, Page, Section, Stack, useToast } from '@/shared/ui'
import { CourseAppointments } from './CourseAppointments'
import { CycleList } from './CycleList'

function CoursePage({ situation }: { situation: CourseSituation }) {
  const services = useServices()
  const router = useRouter()
  const toast = useToast()
  const saveCourse = useCourseSave()
  const { timeline, today } = situation
  const { course, cycles } = timeline
  const { id } = course
  const { from, to } = courseDays(timeline)
  const plans = usePlans().filter(({ medication }) => medication.courseId === id)
  const followers = useTimelines().filter(other => other.course.afterCourseId === id)
  const amendments = courseAmendments(situation)

  const handleRemove = async ({ without, day }: CourseEvent) => {
    if (
      await saveCourse(
        { edited: [without], from: day > today ? day : today },
        { title: t('medications.removeChange'), yes: t('common.remove') },
      )
    ) {
      toast.show(t('medications.changeRemoved'))
    }
  }

  return (
    <Page>
      <HeroCard icon='repeat' eyebrow={course.name} title={describePlace(timeline, today)}>
        <Stack gap='sm'>
          <CourseBar timeline={timeline} today={today} />
          <Note>
            {joinParts(
              [describeCycles(course), from && to && t('dates.range', { from: formatDay(from), to: formatDay(to) })],
              '\n',
            )}
          </Note>
        </Stack>
        {amendments.length > 0 && (
          <Columns fitted>
            {amendments.map(kind => (
              <Button
                key={kind}
                look='outlined'
                label={t(`courses.amend.${kind}`)}
                onPress={() => router.navigate('CourseChange', { id, kind })}
              />
            ))}
          </Columns>
        )}
      </HeroCard>
      <Section title={t('shell.tab.Medications')}>
        {plans.map(plan => (
          <MedicationCard key={plan.id} plan={plan} />
        ))}
        <Note variant='body'>{plans.length === 0 && t('courses.noMedications')}</Note>
        <Button
          look={plans.length > 0 ? 'outlined' : 'filled'}
          icon='plus'
          label={t('medications.add')}
          onPress={() => router.navigate('MedicationEdit', { courseId: id })}
        />
      </Section>
      <CourseAppointments courseId={id} />
      <CycleList timeline={timeline} today={today} />
      <DatedList
        title={t('medications.changesSoFar')}
        items={courseEvents(timeline).map(event => ({ ...event, onRemove: () => handleRemove(event) }))}
      />
      {followers.length > 0 && (
        <Section title={t('courses.nextCourse')}>
          {followers.map(follower => (
            <CourseCard key={follower.course.id} timeline={follower} />
          ))}
        </Section>
      )}
      {followers.length === 0 && cycles.count < Infinity && (
        <Button
          look='outlined'
          icon='corner-down-right'
          label={t('courses.addNext')}
          onPress={() => router.navigate('CourseEdit', { afterCourseId: id })}
        />
      )}
      <DeleteButton
        form={{ leave: router.goBack }}
        question={t('courses.deleteQuestion')}
        message={t('courses.deleteMessage')}
        done={t('courses.deleted')}
        onDelete={() => deleteCourse(services, course)}
      />
    </Page>
  )
}

export function CourseScreen({ route: { params }, navigation }: ScreenProps<'Course'>) {
  const situation = useCourseSituation(params.id)
  useEditButton(() => navigation.navigate('CourseEdit', params))
  return situation && <CoursePage situation={situation} />
}
