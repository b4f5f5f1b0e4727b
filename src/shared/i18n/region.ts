import measurementData from 'cldr-core/supplemental/measurementData.json'
import weekData from 'cldr-core/supplemental/weekData.json'

/** How the phone is set to write times, numbers and units. */
export interface Region {
  /** ISO 3166, such as GB. */
  country: string
  uses24Hours: boolean
  decimalMark: string
  usesMetric: boolean
  usesCelsius: boolean
}

let region: Region = { country: 'US', uses24Hours: false, decimalMark: '.', usesMetric: false, usesCelsius: false }

export function currentRegion(): Region {
  return region
}

export function setRegion(next: Region) {
  region = next
}

const WORLD = '001'
const CLDR_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']

const forCountry = (byCountry: Record<string, string>) => byCountry[region.country] ?? byCountry[WORLD] ?? ''

/** ISO weekdays, 1 for Monday, in the order of the region's week. */
export function weekdaysInOrder(): number[] {
  const first = CLDR_WEEKDAYS.indexOf(forCountry(weekData.supplemental.weekData.firstDay))
  return CLDR_WEEKDAYS.map((_, index) => ((first + index) % 7) + 1)
}

export function usualPaper(): 'letter' | 'a4' {
  return forCountry(measurementData.supplemental.measurementData.paperSize) === 'A4' ? 'a4' : 'letter'
}
