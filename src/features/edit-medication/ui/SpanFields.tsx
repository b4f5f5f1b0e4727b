import { t } from '@/shared/i18n'
import { Columns, DayField, FieldFrame, Fold, OptionalDayField, PickerField, TextField } from '@/shared/ui'
import { fieldsOf, LINE_ENDS, LINE_STARTS } from '../model/lineValues'
import type { LineForm } from './lineForm'

function StartFields({ line }: { line: LineForm }) {
  const { index, inCourse, values } = line
  const { error, ...start } = line.field('start')
  const options = LINE_STARTS.filter(
    each => (each !== 'afterPrevious' || index > 0) && (each !== 'cycleDay' || inCourse || each === values.start),
  ).map(value => ({
    value,
    label: t(value === 'withPrevious' && index === 0 ? 'schedule.atTheStart' : `schedule.start.${value}`),
  }))
  return (
    <>
      <PickerField label={t('schedule.startField')} options={options} {...start} />
      {values.start === 'date' && <DayField label={t('schedule.firstDay')} {...line.field('startDay')} error={error} />}
      {values.start === 'cycleDay' && (
        <FieldFrame hint={t('schedule.startCycleDayHint')}>
          <Columns>
            <TextField label={t('schedule.startCycle')} inputMode='numeric' {...line.field('startCycle')} />
            <TextField
              label={t('schedule.startCycleDay')}
              keyboardType='numbers-and-punctuation'
              {...line.field('startCycleDay')}
            />
          </Columns>
        </FieldFrame>
      )}
    </>
  )
}

function EndField({ line }: { line: LineForm }) {
  const { end } = line.values
  return end === 'date' ? (
    <OptionalDayField label={t('schedule.lastDay')} {...line.field('lastDay')} error={line.errorAt('length')} />
  ) : (
    <TextField
      label={t(`schedule.length.${end}`)}
      hint={end === 'afterLastCycle' ? t('schedule.afterLastCycleHint') : undefined}
      inputMode='numeric'
      {...line.field('length')}
    />
  )
}

/** How long a line runs. Its length is asked openly, and the rarer ways to start and end are folded away. */
export function SpanFields({ line }: { line: LineForm }) {
  const { inCourse, values } = line
  const { often, start, end, runsHours } = values
  const { span, spacedOut } = fieldsOf(often)
  const ends = span && often !== 'oneTime'
  const usualEnd = end === (spacedOut ? 'times' : 'days')
  const options = LINE_ENDS.filter(each => each !== 'afterLastCycle' || inCourse || each === end).map(value => ({
    value,
    label: t(`schedule.end.${value}`),
  }))
  return (
    <>
      {often === 'cycle' && (
        <TextField
          label={t('schedule.cycles')}
          hint={t('schedule.cyclesHint')}
          keyboardType='numbers-and-punctuation'
          autoCorrect={false}
          {...line.field('cycles')}
        />
      )}
      {ends && usualEnd && <EndField line={line} />}
      <Fold
        icon='sliders'
        label={t('schedule.moreOptions')}
        wanted={runsHours !== '' || (span && (start === 'date' || start === 'cycleDay')) || (ends && !usualEnd)}
      >
        {span && <StartFields line={line} />}
        {ends && <PickerField label={t('schedule.endField')} options={options} {...line.field('end')} />}
        {ends && !usualEnd && <EndField line={line} />}
        <TextField
          label={t('schedule.runsField')}
          hint={t('schedule.runsHint')}
          inputMode='numeric'
          {...line.field('runsHours')}
        />
      </Fold>
    </>
  )
}
