import { carePlan, feverThresholdOf } from '@/entities/care-plan'
import {
  formatReading,
  isRecentFever,
  measurements,
  unsavedFever,
  type Measurement,
  type Reading,
} from '@/entities/measurement'
import { dayOfEntry } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { useDialogs } from '@/shared/ui'
import { doubtWeight } from '../model/weightDoubt'

const WEIGHTS_COMPARED = 3

export function useSaveMeasurement() {
  const { records, device } = useServices()
  const router = useRouter()
  const { ask } = useDialogs()

  const callsForTeam = (entry: Measurement) =>
    isRecentFever(entry, feverThresholdOf(records.single(carePlan)), device.clock.now())

  async function confirmWeight(weight: Measurement, typed: string): Promise<Reading | undefined> {
    const query = { parentIds: ['weight'], to: weight.recordedAt, newest: WEIGHTS_COMPARED }
    const earlier = (await records.readLog(measurements, query)).filter(({ id }) => id !== weight.id)
    const saved = records.get(measurements, weight.id)
    const others =
      saved && formatReading(saved) === formatReading(weight) ? undefined : doubtWeight(weight, typed, earlier)
    if (!others) {
      return weight
    }
    const last = earlier.at(-1)
    return ask(
      {
        title: t('measurements.isRight', { reading: formatReading(weight) }),
        message:
          last && t('measurements.lastWeight', { reading: formatReading(last), day: formatDay(dayOfEntry(last)) }),
        no: t('common.keepEditing'),
      },
      [...others, weight].map(value => ({ value, label: t('measurements.saveAs', { reading: formatReading(value) }) })),
    )
  }

  /** Gives nothing when the user backs out of a question about it. */
  async function save(entry: Measurement, typed: string) {
    const reading = entry.measure === 'weight' ? await confirmWeight(entry, typed) : entry
    unsavedFever.setState(({ reading: held }) => ({ reading: held?.id === entry.id ? undefined : held }))
    try {
      return reading && (await records.change(change => change.put(measurements, { ...entry, ...reading })))
    } catch (error) {
      if (callsForTeam(entry)) {
        unsavedFever.setState({ reading: entry })
        router.push('CallTeam')
      }
      throw error
    }
  }

  return { save, callsForTeam }
}
