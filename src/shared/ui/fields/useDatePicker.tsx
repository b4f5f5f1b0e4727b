import { useState, type ComponentType } from 'react'
import { useDevice, type DateControlProps, type DateRequest } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, instantAt, timeOf } from '@/shared/lib'
import { Button } from '../controls/Button'
import { Dialog } from '../overlays/Dialog'
import { useLayers, type Close } from '../overlays/layers'

// No clock changes on this day, so every time of day exists on it.
const PLAIN_DAY = '2024-01-15'

interface DateDialogProps {
  request: DateRequest
  Control: ComponentType<DateControlProps>
  onClose: Close<Date>
}

function DateDialog({ request, Control, onClose }: DateDialogProps) {
  const [value, setValue] = useState(request.value)
  return (
    <Dialog title={request.label}>
      <Control {...request} value={value} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => onClose(value)} />
      <Button label={t('common.cancel')} look='outlined' onPress={() => onClose()} />
    </Dialog>
  )
}

export function useDatePicker() {
  const { datePicker, clock } = useDevice()
  const { present } = useLayers()

  const pick = (request: DateRequest) =>
    'open' in datePicker
      ? datePicker.open(request)
      : present<Date>(request.label, close => (
          <DateDialog request={request} Control={datePicker.Control} onClose={close} />
        ))

  return {
    async pickDay(label: string, day = dayOf(clock.now())) {
      const picked = await pick({ mode: 'date', label, value: new Date(instantAt(day, '12:00')) })
      return picked && dayOf(picked)
    },
    async pickTime(label: string, time = '09:00') {
      const picked = await pick({ mode: 'time', label, value: new Date(instantAt(PLAIN_DAY, time)) })
      return picked && timeOf(picked)
    },
  }
}
