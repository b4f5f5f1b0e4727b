import { fold, splitUnit } from '@/shared/lib'
import { MEASURES, type Measure, type Unit } from './units'
import { DEGREES, UNIT_WORDS } from './unitVocabulary'

/** Whatever was typed after the number, but for a degree sign. */
export const unitWordOf = (text: string) => fold(splitUnit(text).unit.replace(DEGREES, '')).replace(/[\s.°]/g, '')

/** The unit typed after the number. A bare degree sign names none. */
export function typedUnitOf(measure: Measure, text: string): Unit | undefined {
  return MEASURES[measure].units.find(unit => UNIT_WORDS[unit].test(unitWordOf(text)))
}
