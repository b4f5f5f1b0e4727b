import type { ReactNode } from 'react'
import { appointmentName, appointments, keptSessions } from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { WeekdaysField } from '@/shared/recurrence'
import { PickerField, SwitchRow, TextField, TimeField } from '@/shared/ui'
import { fieldsOf, FREQUENCIES, withFrequency } from '../model/lineValues'
import type { LineForm } from './lineForm'

/** "How often?", and only the fields that its answer cannot do without. */
export function FrequencyFields({ line, courseField }: { line: LineForm; courseField?: ReactNode }) {
  const { values } = line
  const { often, weekdays } = values
  const series = useAll(appointments).filter(({ sessions }) => sessions.length > 1)
  const offered = FREQUENCIES.filter(each => each !== 'sessions' || each === often || series.length > 0)

  return (
    <>
      <PickerField
        label={t('schedule.howOften')}
        options={offered.map(value => ({ value, label: t(`schedule.often.${value}`) }))}
        value={often}
        onChange={next => line.set(withFrequency(values, next))}
      />
      {courseField}
      {(often === 'moreADay' || often === 'perWeek') && (
        <TextField
          label={t(often === 'perWeek' ? 'schedule.timesPerWeek' : 'schedule.timesPerDay')}
          inputMode='numeric'
          {...line.field('count')}
        />
      )}
      {(often === 'hours' || often === 'days' || often === 'weeks' || often === 'months') && (
        <TextField label={t(`schedule.every.${often}`)} inputMode='numeric' {...line.field('every')} />
      )}
      {often === 'hours' && (
        <TimeField
          label={t('schedule.firstTime')}
          value={values.times[0] || undefined}
          error={line.errorAt('times')}
          onChange={time => line.set({ times: [time] })}
        />
      )}
      {fieldsOf(often).spacedOut && (
        <SwitchRow label={t('schedule.fromLast')} hint={t('schedule.fromLastHint')} {...line.field('fromLast')} />
      )}
      {often === 'weekdays' && <WeekdaysField {...line.field('weekdays')} />}
      {often === 'onceAWeek' && (
        <WeekdaysField
          hint={t('schedule.weekdayHint')}
          {...line.field('weekdays')}
          onChange={chosen => line.set({ weekdays: chosen.filter(weekday => !weekdays.includes(weekday)) })}
        />
      )}
      {often === 'cycle' && (
        <TextField
          label={t('schedule.cycleDays')}
          hint={t('schedule.cycleDaysHint')}
          keyboardType='numbers-and-punctuation'
          autoCorrect={false}
          {...line.field('cycleDays')}
        />
      )}
      {often === 'sessions' && (
        <PickerField
          label={t('schedule.appointment')}
          hint={t('schedule.appointmentHint')}
          options={series.map(appointment => ({
            value: appointment.id as string | undefined,
            label: appointmentName(appointment),
            detail: t('schedule.sessionsFrom', {
              count: keptSessions(appointment).length,
              day: formatDay(appointment.sessions[0]?.day ?? ''),
            }),
          }))}
          {...line.field('appointmentId')}
          error={line.errorAt('often')}
        />
      )}
    </>
  )
}
