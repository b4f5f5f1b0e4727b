import type { Unit } from '@/entities/measurement'

/** Units as people type them, in lower case and without spaces, points or a word for degrees. */
export const UNIT_WORDS: Record<Unit, RegExp> = {
  '°C': /^(c|celsius|centigrad(e|os?))$/,
  '°F': /^(f|fahrenheit)$/,
  kg: /^(kgs?|kilos?|kilogram(me|o)?s?)$/,
  lb: /^(lbs?|pounds?|libras?)$/,
  st: /^st(ones?)?(\d.*)?$/,
  mmHg: /^mmhg$/,
  bpm: /^(bpm|lpm|ppm)$/,
  '%': /^%$/,
  'mmol/L': /^mmol(\/l)?$/,
  'mg/dL': /^mg(\/dl)?$/,
}

export const DEGREES = /^([°˚º]|deg(rees?)?|grados?)/i
