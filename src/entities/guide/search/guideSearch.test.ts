import fc from 'fast-check'
import { SAMPLE_INDEX } from '@dev/guides/sampleGuides'
import { searchGuides } from './guideSearch'

const search = query => searchGuides(SAMPLE_INDEX, query)
const titles = query => search(query).map(({ title }) => title)

test.each([
  ['case', 'BREAST CANCER', 'Breast cancer'],
  ['word order', 'leukemia myeloid chronic', 'Chronic myeloid leukemia'],
  ['a missing accent', 'waldenstrom', 'Waldenström macroglobulinemia'],
  ['an added accent', 'mélanoma', 'Melanoma'],
  ['punctuation', 'non hodgkin’s, lymphoma!', 'Non-Hodgkin lymphoma'],
  ['full stops in an abbreviation', 'G.I.S.T.', 'Gastrointestinal stromal tumor'],
  ['British oe', 'oesophageal', 'Esophageal cancer'],
  ['British ae', 'hairy cell leukaemia', 'Hairy cell leukemia'],
  ['British our', 'wilms tumour', 'Wilms tumor'],
  ['joining words', 'cancer of the liver', 'Liver cancer'],
  ['another ending', 'uterus sarcoma', 'Uterine sarcoma'],
  ['an unfinished word', 'prost', 'Prostate cancer'],
  ['a needless "cancer"', 'chordoma cancer', 'Chordoma'],
])('ignores %s', (_, query, title) => {
  expect(search(query)[0]).toMatchObject({ title, approximate: false })
})

test.each([
  ['an extra letter', 'prostrate cancer', 'Prostate cancer'],
  ['a missing letter', 'stomch', 'Stomach cancer'],
  ['swapped letters', 'lvier cancer', 'Liver cancer'],
  ['a slip in "cancer"', 'breast canser', 'Breast cancer'],
  ['spelling by ear', 'hodgkin limfoma', 'Hodgkin lymphoma'],
  ['words run together', 'coloncancer', 'Colon cancer'],
  ['words about the person', 'my dad has advanced bladder cancer', 'Bladder cancer'],
  ['words beside an abbreviation', 'relapsed DLBCL', 'Diffuse large B-cell lymphoma'],
])('forgives %s, and says that it guessed', (_, query, title) => {
  expect(search(query)[0]).toMatchObject({ title, approximate: true })
})

test('every title finds its own guide first', () => {
  expect(SAMPLE_INDEX.map(({ title }) => titles(title)[0])).toEqual(SAMPLE_INDEX.map(({ title }) => title))
})

test('every synonym finds first a guide that has exactly that name', () => {
  const strays = SAMPLE_INDEX.flatMap(({ synonyms }) => synonyms).filter(
    name => !search(name)[0].synonyms.includes(name),
  )
  expect(strays).toEqual([])
})

test('a guide stays among the matches at every keystroke of its title', () => {
  // Half of a joining word counts as the start of another word.
  const lost = SAMPLE_INDEX.filter(({ title }) => !title.includes(' in ')).flatMap(({ title }) =>
    [...title].map((_, index) => title.slice(0, index + 1)).filter(typed => !titles(typed).includes(title)),
  )
  expect(lost).toEqual([])
})

test('an abbreviation ranks above the words that contain it', () => {
  const found = titles('ALL')
  expect(found[0]).toBe('Acute lymphoblastic leukemia')
  expect(found).toContain('Gallbladder cancer')
})

test('names the synonym only when the title did not match', () => {
  expect(search('gullet')[0]).toMatchObject({ title: 'Esophageal cancer', synonym: 'gullet cancer' })
  expect(search('breast')[0]).toMatchObject({ title: 'Breast cancer', synonym: undefined })
})

test.each(['', '  ', '?!', 'diabetes', 'asthma', 'zzzz cancer', '癌'])('finds nothing for "%s"', query => {
  expect(search(query)).toEqual([])
})

test.each([
  ['limfoma', 'lymphoma'],
  ['lung caner', 'lung cancer'],
  ['tounge cancer', 'tongue cancer'],
  ['throte cancer', 'throat cancer'],
])('"%s" finds what "%s" does', (typed, meant) => {
  expect(titles(typed).length).toBeGreaterThan(0)
  expect(titles(typed).slice(0, 3)).toEqual(titles(meant).slice(0, 3))
})

test('an everyday name finds a guide without being shown as the publisher’s', () => {
  const guides = [{ id: 'oral', title: 'Lip and Oral Cavity Cancer', synonyms: [] }, ...SAMPLE_INDEX.slice(0, 9)]
  expect(searchGuides(guides, 'tongue')).toMatchObject([{ id: 'oral', synonym: undefined }])
})

test.each([
  'mouth sores',
  'bone pain',
  'hair loss',
  'cancer hair loss',
  'bone cancer pain',
  'skin changes',
  'stomach ache',
  'brain fog',
  'liver enzymes',
  'sleepy all day',
])('"%s" offers no cancer type', query => {
  expect(titles(query)).toEqual([])
})

test('any text gives each guide at most once', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 30 }), query => {
      const found = titles(query)
      expect(new Set(found).size).toBe(found.length)
    }),
    { seed: 8, numRuns: 200 },
  )
})
