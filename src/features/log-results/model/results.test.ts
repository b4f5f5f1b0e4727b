import {
  chartUnitsOf,
  convertResult,
  describeRange,
  formatResult,
  labReports,
  labResults,
  labTests,
  likelierUnit,
  lineUnits,
  rangeToText,
  readRange,
  readResult,
  resultSeries,
  resultToText,
  testName,
  unitsUsed,
} from '@/entities/result'
import { chartByDate, describeFigures, plot } from '@/shared/chart'
import { inLanguage } from '@/shared/i18n'
import { doubtIn, tidy } from '@/shared/lib'
import { deleteReport, deleteTest, followTest, reportRules, reportValues, saveReport } from '..'
import { start } from '../../../../test/support/actions'

const valueOf = (typed, unit?) => readResult(typed, unit).value
const shown = result => tidy(formatResult(result))

function drawn(name, unit, typed) {
  const results = typed.map((text, index) => ({ ...valueOf(text, unit), day: `2027-03-0${index + 1}` }))
  const series = resultSeries({ name }, results, { unit, today: '2027-03-10' })
  const box = { width: 300, height: 200, inset: 12 }
  const plotted = plot(chartByDate(series, { from: '2027-03-01', to: '2027-03-10' }), box)
  return { series, ...plotted, heights: series.points.map(point => plotted.spotOf(point).y) }
}

describe('units', () => {
  const CELLS = ['Neutrophils (ANC)', 'White cells', 'Platelets']
  test.each([
    [CELLS, '1.5', '10^9/L', { 'K/uL': '1.5', '10*3/uL': '1.5', 'x10E3/uL': '1.5', 'G/L': '1.5' }],
    [CELLS, '1.5', '×10⁹/L', { 'cells/µL': '1500', '/mm3': '1500', '/mm³': '1500' }],
    [CELLS, '1500', 'cells/µL', { 'cells/μL': '1500', 'cells/uL': '1500', 'cells/mcL': '1500', 'K/mcL': '1.5' }],
    [['Haemoglobin', 'Hemoglobin', 'Hb', 'M-protein'], '9.4', 'g/dL', { 'g/L': '94' }],
    [['Creatinine'], '1', 'mg/dL', { 'µmol/L': '88.4' }],
    [['Bilirubin'], '17.1', 'umol/L', { 'mg/dL': '1' }],
    [['ALT', 'AST', 'LDH'], '41', 'U/L', { 'IU/L': '41', 'UI/L': '41' }],
    [['TSH'], '0.007', 'µIU/mL', { 'mIU/L': '0.007' }],
    [['CEA', 'PSA', 'AFP'], '14.2', 'ng/mL', { 'µg/L': '14.2', 'mcg/L': '14.2' }],
    [['CA-125', 'CA 19-9', 'CA 15-3'], '35', 'U/mL', { 'kU/L': '35' }],
    [['Kappa free light chains', 'Lambda free light chains'], '1.94', 'mg/dL', { 'mg/L': '19.4' }],
    [['BCR-ABL1'], '0.0032', '%', { '%': '0.0032' }],
    [CELLS, '1.5', 'G/L', { 'g/L': undefined }],
    [['Hemoglobin'], '9.4', 'g/dL', { 'G/L': undefined, 'mmol/L': undefined }],
    [['Albumin'], '4', 'g/dL', { 'g/L': undefined, 'G/DL': '4' }],
  ])('%j: %s %s is %j', (...[names, digits, unit, expected]) => {
    for (const name of names) {
      const inEach = Object.keys(expected).map(to => convertResult({ name }, { digits, unit }, to)?.digits)
      expect(inEach).toEqual(Object.values(expected))
    }
  })

  test('a unit that cannot be converted gets a line of its own', () => {
    const hemoglobin = { name: 'Hemoglobin' }
    const results = ['12.9 g/dL', '7.9 mmol/L', '118 g/L'].map(text => {
      const [digits, unit] = text.split(' ')
      return { digits, unit, day: '2027-03-01' }
    })
    const valuesIn = unit =>
      resultSeries(hemoglobin, results, { unit, today: '2027-03-10' }).points.map(({ value }) => value)
    expect(lineUnits(hemoglobin, results)).toEqual(['g/L', 'mmol/L'])
    expect(chartUnitsOf(hemoglobin, unitsUsed(results)).map(valuesIn)).toEqual([[129, 118], [7.9], [12.9, 11.8]])
  })

  test.each([
    ['Hemoglobin', '148', '12.9', 'g/dL', 'g/L'],
    ['Hemoglobin', '7.1', '12.9', 'g/dL', undefined],
    ['ANC', '1500', '0.2', '10^9/L', 'cells/µL'],
    ['ANC', '3.0', '0.05', '10^9/L', undefined],
    ['ANC', '0.0', '2.1', '10^9/L', undefined],
    ['PSA', '29', '21380', 'ng/mL', undefined],
  ])('%s %s after %s %s asks whether it is in %s', (...[name, typed, last, unit, asked]) => {
    expect(likelierUnit({ name }, valueOf(typed, unit), valueOf(last, unit))).toBe(asked)
  })
})

describe('values', () => {
  test.each([
    ['< 0.01', 'ng/mL', '< 0.01 ng/mL'],
    ['less than 0,01', 'ng/mL', '< 0.01 ng/mL'],
    ['>=1000', 'U/mL', '≥ 1000 U/mL'],
    ['not detected', '%', 'not detected'],
    ['indetectable', '%', 'indetectable'],
    ['MR4.5', '%', 'MR4.5'],
    ['2+', undefined, '2+'],
    ['0.0', '10^9/L', '0.0 × 10^9/L'],
    ['9,4', 'g/dL', '9.4 g/dL'],
    ['٩٫٤', 'g/dL', '9.4 g/dL'],
    ['0,007', 'mIU/L', '0.007 mIU/L'],
    ['0.0032%', '%', '0.0032 %'],
    ['0.00000032', '%', '0.00000032 %'],
    ['21380', 'ng/mL', '21380 ng/mL'],
    ['1,250,000', 'IU/L', '1250000 IU/L'],
    ['.84', undefined, '0.84'],
    ['3.2 L', 'K/µL', '3.2 K/µL'],
    ['3.2L', undefined, '3.2'],
    ['148 g/L (H)', 'g/dL', '148 g/L'],
    ['1.5 10^9/L', undefined, '1.5 × 10^9/L'],
  ])('“%s” in %s is %s, also once it is edited', (typed, unit, expected) => {
    const value = valueOf(typed, unit)
    expect(shown(value)).toBe(expected)
    expect(valueOf(resultToText(value), value.unit)).toEqual(value)
  })

  test('the letter after a number is kept as the report’s flag', () => {
    expect(valueOf('3.2 L', 'G/L')).toEqual({ digits: '3.2', unit: 'G/L', flag: 'L' })
  })

  test.each(['-3', 'O.5', '1O', '1.2.3', '12 9', '1e3', '120/80', '4-11', '<', '?', '9.4 stones', '9'.repeat(30)])(
    '“%s” is refused',
    typed => expect(readResult(typed, 'g/dL')).toEqual({ problem: expect.any(String) }),
  )

  test.each(['1,500', '1.500', '< 1.500'])('%s asks which number is meant, in either language', typed => {
    expect(readResult(typed, '/mm3').problem).toBe('Do you mean 1500 or 1.5?')
    expect(inLanguage('es', () => readResult(typed, '/mm3').problem)).toMatch(/1500 o 1.5/)
    expect(doubtIn(typed).readings.map(({ text }) => valueOf(text).digits)).toEqual(['1500', '1.5'])
  })

  test.each([
    ['.26-1.65', '0.26 to 1.65'],
    ['(4,0 – 11,0)', '4.0 to 11.0'],
    ['0 to 35', '0 to 35'],
    ['<5', 'up to 5'],
    ['> 60', 'from 60'],
  ])('the range “%s” is %s', (typed, words) => {
    const range = readRange(typed).value
    expect(describeRange({ name: 'Ratio', range })).toBe(`Your report’s range: ${words}`)
    expect(readRange(rangeToText(range)).value).toEqual(range)
  })

  test.each(['5', '11-4', '1,500-8,000', '4-11 g/L'])('the range “%s” is questioned', typed => {
    expect(readRange(typed)).toEqual({ problem: expect.any(String) })
  })
})

describe('charts', () => {
  test('a bound is drawn differently from the plain number', () => {
    const { lines, symbols, heights } = drawn('PSA', 'ng/mL', ['0.01', '< 0.01'])
    expect([lines[0].dots.length, symbols.length, lines[0].line.includes('L')]).toEqual([1, 1, false])
    expect(heights[1]).toBeGreaterThan(heights[0])
  })

  test('two bounds are level, with no line between them and no word of a rise', () => {
    const { series, lines, heights } = drawn('PSA', 'ng/mL', ['<0.006', '<0.014'])
    expect([heights[0], lines[0].line]).toEqual([heights[1], ''])
    expect(tidy(describeFigures(series))).toBe('Latest < 0.014 ng/mL')
  })

  test('zero is a point on the scale, and words are not', () => {
    const { lines, symbols, heights, yOf } = drawn('ANC', 'G/L', ['1.2', '0.0', 'not detected'])
    expect([lines[0].dots.length, symbols.length, heights[1]]).toEqual([2, 1, yOf(0)])
    expect(heights[2]).not.toBe(yOf(0))
  })

  test('0.0032 can be told from 0.01 after 39.8', () => {
    const { series, heights } = drawn('BCR-ABL1', '%', ['39.8', '0.01', '0.0032'])
    expect([series.log, series.figures[0].figure]).toEqual([true, '0.0032 %'])
    expect(heights[2] - heights[1]).toBeGreaterThan(16)
  })

  test('21380 and 29 are both readable', () => {
    const { series, heights, yOf } = drawn('PSA', 'ng/mL', ['21380', '29'])
    expect(series.scale).toEqual([10, 100, 1000, 10000, 100000])
    expect(yOf(10) - heights[1]).toBeGreaterThan(16)
  })

  test('a result dated in the future is never the latest', () => {
    const results = ['2027-03-01', '2028-03-01'].map((day, index) => ({ day, digits: String(index + 1) }))
    expect(resultSeries({ name: 'CEA' }, results, { today: '2027-03-10' }).figures[0].figure).toBe('1')
  })
})

describe('reports', () => {
  let services, records, hemoglobin, ratio
  beforeEach(async () => {
    services = await start()
    records = services.records
    hemoglobin = await followTest(services, 'Hemoglobin')
    ratio = await followTest(services, 'Kappa/lambda ratio')
  })

  function check(day, [first, second]) {
    const values = { ...reportValues(undefined, []), day, texts: { [hemoglobin.id]: first, [ratio.id]: second } }
    return reportRules(records.all(labTests), { values, now: services.device.clock.now() }).safeParse(values)
  }
  const save = (id, day, texts) => saveReport(records, id, check(day, texts).data)
  const stored = async () =>
    (await (await start(services.device)).records.readLog(labResults, {}))
      .map(each => `${each.day} ${shown(each)}`)
      .sort()

  test('a unit of another test, typed after the number, is refused', () => {
    expect(check('2027-03-01', ['45%', '']).error.issues[0].message).toContain('usually in g/dL, not %')
  })

  test('a unit is never guessed, and an empty or future report is refused', () => {
    const problems = [check(undefined, ['148', '']), check(undefined, ['', ' ']), check('2027-03-11', ['', '1'])]
    expect(problems.map(({ error }) => error.issues.map(({ message }) => message))).toEqual([
      ['Choose the unit that your report shows.'],
      ['Enter at least one result, or add a photo of the report.'],
      ['This cannot be in the future.'],
    ])
  })

  test('a corrected report moves its results, and loses one that was emptied', async () => {
    await save('a', undefined, ['12.9 g/dL', '1.2'])
    expect(await stored()).toEqual(['2027-03-10 1.2', '2027-03-10 12.9 g/dL'])
    const report = await save('a', '2027-01-05', ['12.8', ''])
    expect(await stored()).toEqual(['2027-01-05 12.8 g/dL'])
    await deleteReport(services, report)
    expect([await stored(), records.all(labReports)]).toEqual([[], []])
  })

  test('the newest report sets the next one’s unit, and changes no other result', async () => {
    await save('a', '2027-02-01', ['12.9 g/dL', ''])
    await save('b', '2027-03-01', ['118 g/L', ''])
    await save('c', '2027-01-01', ['13.4 g/dL', ''])
    await save('d', '2027-03-08', ['121', ''])
    expect((await stored()).map(text => text.slice(11))).toEqual(['13.4 g/dL', '12.9 g/dL', '118 g/L', '121 g/L'])
  })

  test('deleting a test takes only the reports that held nothing else', async () => {
    await save('a', '2027-02-01', ['12.9 g/dL', ''])
    await save('b', '2027-03-01', ['12.1', '1.2'])
    await deleteTest(records, hemoglobin)
    expect([await stored(), records.all(labReports).map(({ id }) => id)]).toEqual([['2027-03-01 1.2'], ['b']])
  })

  test('a common test is one record in both languages', async () => {
    expect((await followTest(services, 'hemoglobina')).id).toBe(hemoglobin.id)
    expect(inLanguage('es', () => [hemoglobin, { name: 'Hb' }].map(testName))).toEqual(['Hemoglobina', 'Hb'])
  })
})
