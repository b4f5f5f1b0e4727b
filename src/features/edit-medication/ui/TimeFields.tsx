import { DoseTimesField, unitName } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { formatTime, listInWords } from '@/shared/lib'
import { Chip, NumberField, SwitchRow, TextField } from '@/shared/ui'
import { unitOf } from '../model/lineRules'
import { fieldsOf, ROUND_TIMES, timesOf } from '../model/lineValues'
import { DOSE_KEYBOARD } from './AmountFields'
import type { LineForm } from './lineForm'

/** The doses of one day: how many, when, and how much each is. */
export function TimeFields({ line }: { line: LineForm }) {
  const { values } = line
  const { often, laterAmounts } = values
  const has = fieldsOf(often)
  const times = timesOf(values)
  const round = ROUND_TIMES[times.length - 1]
  // Times left over from a frequency with more doses may no longer be the right ones.
  const undecided = !times.some(Boolean) || values.times.length > times.length
  const later = times.slice(1).map((_, index) => laterAmounts?.[index] ?? '')

  if (!has.times || often === 'hours') {
    return null
  }
  return (
    <>
      {has.countADay && <TextField label={t('schedule.timesPerDay')} inputMode='numeric' {...line.field('count')} />}
      <DoseTimesField {...line.field('times')} value={times} />
      {round && undecided && round.join() !== times.join() && (
        <Chip
          icon='clock'
          label={t('schedule.useTimes', { times: listInWords(round.map(formatTime)) })}
          onPress={() => line.set({ times: round })}
        />
      )}
      {times.length > 1 && (
        <SwitchRow
          label={t('schedule.amountsDiffer')}
          value={laterAmounts !== undefined}
          onChange={differ => line.set({ laterAmounts: differ ? [] : undefined })}
        />
      )}
      {laterAmounts &&
        later.map((amount, index) => (
          <NumberField
            key={index}
            label={t('schedule.amountOfDose', { number: index + 2 })}
            hint={t('schedule.laterAmountHint', { unit: unitName(unitOf(values), true) })}
            {...DOSE_KEYBOARD}
            value={amount}
            error={line.errorAt(`laterAmounts.${index}`)}
            onChange={text => line.set({ laterAmounts: later.map((other, at) => (at === index ? text : other)) })}
          />
        ))}
    </>
  )
}
