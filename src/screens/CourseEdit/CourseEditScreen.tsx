import { courseDays, courses, cyclesUpTo, describeCycles, timelineOf, type Timeline } from '@/entities/course'
import { correctionOf, courseRules, courseValues, possibleForerunners, useCourseSave } from '@/features/plan-course'
import { useNow } from '@/shared/device'
import { SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { MonthGrid } from '@/shared/recurrence'
import type { ScreenProps } from '@/shared/routes'
import { Card, DayField, FormPage, Note, PickerField, Text, TextField } from '@/shared/ui'

function CoursePreview({ timeline }: { timeline: Timeline }) {
  const { from, to } = courseDays(timeline)
  return (
    <Card accent testID='course-preview'>
      <Text variant='strong'>{describeCycles(timeline.course)}</Text>
      <Text>
        {joinParts(
          [
            from && t('courses.nowStarts', { day: formatDay(from, 'full') }),
            to && t('courses.nowEnds', { day: formatDay(to, 'full') }),
          ],
          ' ',
        )}
      </Text>
      {from && (
        <MonthGrid
          key={from}
          opening={from}
          daysIn={month =>
            cyclesUpTo(timeline, month.to).flatMap(cycle => (cycle.from >= month.from ? cycle.from : []))
          }
          describe={words => (words.days ? t('courses.startsInMonth', words) : t('courses.noneInMonth', words))}
        />
      )}
    </Card>
  )
}

export function CourseEditScreen({ route: { params }, navigation }: ScreenProps<'CourseEdit'>) {
  const now = useNow()
  const all = useAll(courses)
  const saveCourse = useCourseSave()
  const [id, course] = useEdited(courses, params.id, [t('courses.new'), t('courses.edit')])
  const form = useForm({
    initial: courseValues(course ?? { afterCourseId: params.afterCourseId }),
    rules: context => courseRules(id, all, context),
    save: edited => saveCourse(correctionOf(edited, all, dayOf(now))),
  })
  const { values } = form
  const forerunners = possibleForerunners(id, all)
  const preview = courseRules(id, all, { values, now }).safeParse({ ...values, name: id }).data
  const starts = [
    { value: undefined, label: t('courses.onADate') },
    ...forerunners.map(other => ({ value: other.id, label: t('courses.after', { name: other.name }) })),
  ]

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Note variant='body'>{!course && t('courses.explanation')}</Note>
      <TextField
        label={t('courses.name')}
        hint={t('courses.nameHint')}
        autoCorrect={false}
        autoFocus={!course}
        {...form.field('name')}
      />
      {forerunners.length > 0 && (
        <PickerField label={t('courses.startsAfter')} options={starts} {...form.field('afterCourseId')} />
      )}
      {values.afterCourseId ? (
        <TextField
          label={t('courses.gap')}
          hint={t('courses.gapHint')}
          inputMode='numeric'
          {...form.field('gapDays')}
        />
      ) : (
        <DayField label={t('medications.startDate')} hint={t('courses.startHint')} {...form.field('startDate')} />
      )}
      <TextField
        label={t('courses.cycleLength')}
        hint={t('courses.cycleLengthHint')}
        inputMode='numeric'
        {...form.field('cycleLength')}
      />
      <TextField
        label={t('courses.cycleCount')}
        hint={t('courses.cycleCountHint')}
        inputMode='numeric'
        {...form.field('cycleCount')}
      />
      {preview && <CoursePreview timeline={timelineOf(preview, all)} />}
      <SaveButton
        form={form}
        done={t('courses.saved')}
        onLeave={params.id ? undefined : () => navigation.replace('Course', { id })}
      />
    </FormPage>
  )
}
