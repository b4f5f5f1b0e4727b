import type { LabTest } from './labTest'
import type { ResultValue } from './result'
import { factorBetween, usualUnits } from './units'

/** The unit in which a new number would lie far nearer the last one. It catches a slip, and says nothing about health. */
export function likelierUnit(test: LabTest, typed: ResultValue, last: ResultValue): string | undefined {
  const distanceIn = (unit: string | undefined) =>
    Math.abs(Math.log((Number(typed.digits) * Number(factorBetween(test, unit, last.unit))) / Number(last.digits)))
  return [last.unit, ...usualUnits(test)].find(unit => distanceIn(unit) < distanceIn(typed.unit) / 2)
}
