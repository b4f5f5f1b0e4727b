import {
  FOLLOWER_CHOICES,
  placesToDelay,
  placesToResume,
  type CourseAmendment,
  type CourseAmendmentValues,
  type CourseSituation,
} from '@/features/plan-course'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { DayField, PickerField, TextField, type Option } from '@/shared/ui'

interface AmendmentFieldsProps {
  kind: CourseAmendment
  situation: CourseSituation
  form: Form<CourseAmendmentValues>
}

export function AmendmentFields({ kind, situation, form }: AmendmentFieldsProps) {
  const follower = situation.all.find(({ afterCourseId }) => afterCourseId === situation.timeline.course.id)

  if (kind === 'delay') {
    const options = placesToDelay(situation).map(({ cycle, cycleDay, day }): Option<string | undefined> => ({
      value: day,
      label: t(cycleDay === 1 ? 'courses.cycleFrom' : 'courses.restFrom', { cycle, day: formatDay(day, 'full') }),
    }))
    return (
      <>
        <PickerField label={t('courses.cycleToDelay')} options={options} {...form.field('place')} />
        <TextField label={t('medications.daysOfDelay')} inputMode='numeric' {...form.field('days')} />
      </>
    )
  }

  if (kind === 'resume') {
    const options = placesToResume(situation, form.values.day).map(
      ({ cycle, cycleDay, day }): Option<string | undefined> => ({
        value: day,
        label: t('courses.place', { cycle, day: cycleDay }),
        detail: t('courses.laterDatesMove'),
      }),
    )
    const asPlanned = { value: '', label: t('courses.asPlanned'), detail: t('courses.asPlannedDetail') }
    return (
      <>
        <DayField label={t('medications.firstDayBack')} {...form.field('day')} />
        {options.length > 0 && (
          <PickerField
            label={t('courses.pickUp')}
            hint={t('courses.pickUpHint')}
            options={[...options, asPlanned]}
            {...form.field('place')}
          />
        )}
      </>
    )
  }

  return (
    <>
      <DayField
        label={t('medications.firstDayWithout')}
        hint={t(kind === 'hold' ? 'courses.holdHint' : 'medications.pastStays')}
        {...form.field('day')}
      />
      {kind === 'finish' && follower && (
        <PickerField
          label={t('courses.nextCourse')}
          hint={follower.name}
          options={FOLLOWER_CHOICES.map(value => ({ value, label: t(`courses.follower.${value}`) }))}
          {...form.field('followers')}
        />
      )}
    </>
  )
}
