import { CourseField, courses } from '@/entities/course'
import {
  describeSchedule,
  isScheduled,
  isTimed,
  MEDICATION_LIMITS,
  SchedulePreview,
  unitName,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { Button, Card, Fold, IconButton, Note, NumberField, Row, Stack, Text, TextField } from '@/shared/ui'
import { unitOf } from '../model/lineRules'
import { BLANK_LINE, fieldsOf, nextLine, type LineValues } from '../model/lineValues'
import { needsCourse } from '../model/rules'
import { AmountFields, DOSE_KEYBOARD } from './AmountFields'
import { FrequencyFields } from './FrequencyFields'
import { lineForm, type DosingForm } from './lineForm'
import { SpanFields } from './SpanFields'
import { TimeFields } from './TimeFields'

const FOLDED_FIELDS = /^lines\.0\.(count|times|cycles|laterAmounts|start|length|runsHours)/

function LaterLine({ form, index }: { form: DosingForm; index: number }) {
  const line = lineForm(form, index)
  const follows = fieldsOf(line.values.often).span && line.values.start === 'afterPrevious'
  const title = t(follows ? 'schedule.step' : 'schedule.otherLine', { number: index + 1 })
  const handleRemove = () => form.set(({ lines }) => ({ lines: lines.filter((_, at) => at !== index) }))
  return (
    <Card bar='brand' testID='line'>
      <Row>
        <Stack grow>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
        </Stack>
        <IconButton
          icon='trash-2'
          color='danger'
          label={t('schedule.removeLine', { line: title.toLowerCase() })}
          onPress={handleRemove}
        />
      </Row>
      <Stack>
        <AmountFields line={line} />
        <FrequencyFields line={line} />
        <TimeFields line={line} />
        <SpanFields line={line} />
      </Stack>
    </Card>
  )
}

function LimitFields({ form, asNeeded }: { form: DosingForm; asNeeded: LineValues }) {
  const { hoursApart, mostDoses, mostAmount } = form.values
  return (
    <Fold
      icon='shield'
      label={t('medications.limits')}
      detail={t('medications.limitsDetail')}
      wanted={Boolean(hoursApart || mostDoses || mostAmount)}
    >
      <Note>{t('medications.limitsHint')}</Note>
      <NumberField label={t('medications.hoursApart')} {...form.field('hoursApart')} />
      <TextField label={t('medications.mostDoses')} inputMode='numeric' {...form.field('mostDoses')} />
      <NumberField
        label={t('medications.mostAmount')}
        hint={t('medications.inUnit', { unit: unitName(unitOf(asNeeded), true) })}
        {...DOSE_KEYBOARD}
        {...form.field('mostAmount')}
      />
    </Fold>
  )
}

interface ScheduleFieldsProps {
  form: DosingForm
  /** What the form would save, and the day to show it for. Nothing while it has an error. */
  plan: Plan | undefined
  on: string
  /** The schedule is shown elsewhere on the page. */
  dated?: boolean
}

/** A dose and "How often?", with all else that a prescription can say folded away. */
export function ScheduleFields({ form, plan, on, dated }: ScheduleFieldsProps) {
  const { lines, courseId } = form.values
  const first = lineForm(form, 0)
  const last = lines.at(-1) ?? BLANK_LINE
  const asNeeded = lines.find(({ often }) => often === 'asNeeded')
  const anyCourse = useAll(courses).length > 0
  const courseFirst = first.values.often === 'cycle'
  const courseField = (anyCourse || lines.some(needsCourse)) && <CourseField {...form.field('courseId')} />
  const untimed = plan && isScheduled(plan) && !plan.timeline && !plan.lines.some(isTimed)
  const add = (start: 'afterPrevious' | 'withPrevious') =>
    form.set(() => ({ lines: [...lines, nextLine(last, start)] }))

  return (
    <>
      <AmountFields line={first} />
      <FrequencyFields line={first} courseField={courseFirst && courseField} />
      {asNeeded && <LimitFields form={form} asNeeded={asNeeded} />}
      <Fold
        icon='clock'
        label={t('schedule.title')}
        detail={
          plan && !dated
            ? joinParts([describeSchedule(plan, on), untimed && t('schedule.timesForReminders')], ' ')
            : t('schedule.foldDetail')
        }
        startsOpen={lines.length > 1 || (courseId !== undefined && !plan)}
        wanted={Object.keys(form.errors).some(path => FOLDED_FIELDS.test(path) || /^lines\.[1-9]|^courseId/.test(path))}
      >
        {!courseFirst && courseField}
        <TimeFields line={first} />
        <SpanFields line={first} />
        {lines.slice(1).map((_, index) => (
          <LaterLine key={index} form={form} index={index + 1} />
        ))}
        {lines.length < MEDICATION_LIMITS.lines && (
          <Stack gap='sm'>
            {fieldsOf(last.often).span && (
              <Button
                look='outlined'
                icon='trending-down'
                label={t('schedule.addStep')}
                onPress={() => add('afterPrevious')}
              />
            )}
            <Button look='outlined' icon='plus' label={t('schedule.addLine')} onPress={() => add('withPrevious')} />
            <Note>{t(fieldsOf(last.often).span ? 'schedule.stepOrLineHint' : 'schedule.lineHint')}</Note>
          </Stack>
        )}
        {!dated && (plan ? <SchedulePreview plan={plan} /> : <Note>{t('schedule.previewPending')}</Note>)}
      </Fold>
    </>
  )
}

export function InstructionsField({ form }: { form: DosingForm }) {
  return (
    <TextField
      label={t('medications.instructions')}
      hint={t('medications.instructionsHint')}
      multiline
      {...form.field('instructions')}
    />
  )
}
