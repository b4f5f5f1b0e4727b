import { testNames, type LabTest, type TestKey } from './labTest'

/** Each unit, with how many of it make one of the first. */
type Units = Record<string, number>

const CELLS = { '10^9/L': 1, 'K/µL': 1, '10*3/µL': 1, 'x10E3/µL': 1, 'G/L': 1, 'cells/µL': 1000, '/mm3': 1000 }
const PROTEIN = { 'g/dL': 1, 'g/L': 10 }
const ENZYME = { 'U/L': 1, 'IU/L': 1 }
const MARKER = { 'ng/mL': 1, 'µg/L': 1 }
const ANTIGEN = { 'U/mL': 1, 'kU/L': 1 }
const LIGHT_CHAIN = { 'mg/L': 1, 'mg/dL': 0.1 }

/** No other conversion is ever made. */
const UNITS: Record<TestKey, Units> = {
  neutrophils: CELLS,
  whiteCells: CELLS,
  platelets: CELLS,
  hemoglobin: PROTEIN,
  creatinine: { 'mg/dL': 1, 'µmol/L': 88.4 },
  bilirubin: { 'mg/dL': 1, 'µmol/L': 17.1 },
  alt: ENZYME,
  ast: ENZYME,
  ldh: ENZYME,
  tsh: { 'µIU/mL': 1, 'mIU/L': 1 },
  cea: MARKER,
  psa: MARKER,
  afp: MARKER,
  ca125: ANTIGEN,
  ca199: ANTIGEN,
  ca153: ANTIGEN,
  mProtein: PROTEIN,
  kappa: LIGHT_CHAIN,
  lambda: LIGHT_CHAIN,
  lightChainRatio: {},
  bcrAbl: { '%': 1 },
}

type Named = Pick<LabTest, 'name' | 'builtIn'>

/** One spelling for all the ways to write a unit. G/L is a count and g/L a mass, so that one capital is kept. */
function spelling(unit = ''): string {
  const compact = unit.normalize('NFKC').replace(/\s/g, '')
  return /^G\/[lL]$/.test(compact)
    ? 'G/l'
    : compact
        .toLowerCase()
        .replace(/μ|mc(?=[a-z])/g, 'u')
        .replace(/^[x×*]?10[\^*e]?(\d+)/, '10^$1')
        .replace(/^(cells|c[eé]l(ulas)?)\//, '/')
        .replace(/^([um]?)ui\//, '$1iu/')
        .replace('mm^3', 'mm3')
}

export const isSameUnit = (one: string | undefined, other: string | undefined) =>
  one === other || spelling(one) === spelling(other)

function unitsOf(test: Named): Units {
  const key = testNames.meaningOf(test)
  return key ? UNITS[key] : {}
}

/** The units to suggest for a test. */
export const usualUnits = (test: Named): string[] => Object.keys(unitsOf(test))

export const isKnownUnit = (unit: string): boolean =>
  Object.values(UNITS).some(units => Object.keys(units).some(known => isSameUnit(known, unit)))

/** What a value in one unit is multiplied by to give it in another. Nothing where no factor is known. */
export function factorBetween(test: Named, from: string | undefined, to: string | undefined): number | undefined {
  if (isSameUnit(from, to)) {
    return 1
  }
  const units = Object.entries(unitsOf(test))
  const [perFrom, perTo] = [from, to].map(unit => units.find(([known]) => isSameUnit(known, unit))?.[1])
  return perFrom && perTo ? perTo / perFrom : undefined
}
