import { convert, POUNDS_PER_STONE, type Measurement, type Reading } from '@/entities/measurement'
import { DAY, splitUnit } from '@/shared/lib'
import { isPossible } from './measurementForm'

type Weight = Omit<Measurement, 'id'>

// These catch slips. They say nothing about health, and any weight can still be saved.
const SHARE = { atOnce: 0.06, eachDay: 0.005, most: 0.3 }
const USUAL_KILOS = { least: 25, most: 150 }

const kilosOf = (reading: Reading) => convert(reading, 'kg').value

/** What else the typed digits could mean. In Britain, 12.10 is twelve stone ten. */
function otherReadings({ value, unit }: Reading, typed: string): Reading[] {
  const [, stones, pounds = 0] = /^(\d\d?)(?:[.,](\d|0\d|1[0-3]))?$/.exec(splitUnit(typed).number) ?? []
  const all: Reading[] = [
    { value, unit: 'kg' },
    { value, unit: 'lb' },
    { value: Number(stones) + Number(pounds) / POUNDS_PER_STONE, unit: 'st' },
  ]
  return unit === 'st' ? [] : all.filter(other => other.unit !== unit && isPossible(other))
}

/**
 * Gives nothing for a weight near any of the last few, so that one wrong weight does not cast doubt on the next.
 * Otherwise gives the other meanings of what was typed that would be near, which may be none.
 */
export function doubtWeight(weight: Weight, typed: string, earlier: readonly Weight[]): Reading[] | undefined {
  function fits(reading: Reading) {
    const kilos = kilosOf(reading)
    const isNear = (other: Weight) => {
      const days = (Date.parse(weight.recordedAt) - Date.parse(other.recordedAt)) / DAY
      return Math.abs(kilos / kilosOf(other) - 1) <= Math.min(SHARE.most, SHARE.atOnce + days * SHARE.eachDay)
    }
    return earlier.length > 0 ? earlier.some(isNear) : kilos >= USUAL_KILOS.least && kilos <= USUAL_KILOS.most
  }
  return fits(weight) ? undefined : otherReadings(weight, typed).filter(fits)
}
