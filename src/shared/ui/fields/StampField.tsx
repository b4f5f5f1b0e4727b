import { useDevice, useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatStampTime, formatTime, stampAt, stampDay, stampsAt, stampTime, type Stamp } from '@/shared/lib'
import { Columns } from '../basics/Columns'
import { useDialogs } from '../overlays/useDialogs'
import { DayField, TimeField } from './DateFields'
import { FieldFrame } from './FieldFrame'

interface StampFieldProps {
  /** Nothing until the user picks a time. The field then follows the clock. */
  value: Stamp | undefined
  onChange(value: Stamp): unknown
  hint?: string
  error?: string
}

/** The date and time at which something happened, by the clock where it happened. */
export function StampField({ value, onChange, hint, error }: StampFieldProps) {
  const { clock } = useDevice()
  const { ask } = useDialogs()
  const now = useNow()
  const stamp = value ?? stampAt(now)

  const handlePick = async (day: string, time: string) => {
    const [first, second] = stampsAt(day, time, stamp)
    const picked =
      second && Date.parse(second.at) <= clock.now()
        ? await ask(
            { title: t('dates.repeatedTitle', { time: formatTime(time) }), message: t('dates.repeatedMessage') },
            [
              { value: second, label: t('dates.afterClockChange') },
              { value: first, label: t('dates.beforeClockChange') },
            ],
          )
        : first
    return picked && onChange(picked)
  }

  return (
    <FieldFrame hint={hint} error={error}>
      <Columns>
        <DayField label={t('dates.date')} value={stampDay(stamp)} onChange={day => handlePick(day, stampTime(stamp))} />
        <TimeField
          label={t('dates.time')}
          value={stampTime(stamp)}
          shown={formatStampTime(stamp)}
          onChange={time => handlePick(stampDay(stamp), time)}
        />
      </Columns>
    </FieldFrame>
  )
}
