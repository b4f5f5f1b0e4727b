import fc from 'fast-check'
import { PassageIndex } from './passageIndex'
import { searchPassages } from './searchPassages'
import { snippetOf } from './snippet'
import { buildVolume } from './volume'

const SHARED = '<h2>Eating</h2><p>Small meals may be easier when you have nausea.</p>'
const ENGLISH = {
  label: { side_effects: '<ul><li><a href="/n">Nausea</a></li></ul>' },
  brain: { overview: '<h2>Signs and symptoms</h2><p>Nausea in the morning.</p>' },
  breast: {
    side_effects: `${SHARED}<h2>Hair</h2><p>Hair loss often starts in the third week.</p>`,
    treatment: '<p>A lumpectomy removes the tumor.</p><p>Trastuzumab is given with chemotherapy.</p>',
  },
  colon: {
    side_effects: SHARED,
    treatment: `<h2>Stage IV</h2><p>The gallbladder may be removed. Ask the office if that is true for you.</p>
      <h2>Counts</h2><p>Platelets may be low. The white blood cell count may be high.</p>
      <h2>Afterwards</h2><p>Loss of appetite is common, and some have nausea or find that their hair is dry.</p>`,
  },
}
const SPANISH = { breast: { side_effects: '<p>Las náuseas y la caída del cabello son efectos frecuentes.</p>' } }

function finish(work) {
  const step = work.next()
  return step.done ? step.value : finish(work)
}

/** One volume a guide, so that shared text lies in several. */
function indexOf(language, guides) {
  const index = new PassageIndex(language)
  for (const [id, texts] of Object.entries(guides)) {
    const sections = Object.entries(texts).map(([key, html]) => ({ key, html }))
    finish(index.add(id, finish(buildVolume([{ id, sections }], index.stems))))
  }
  return index
}

const INDEXES = { en: indexOf('en', ENGLISH), es: indexOf('es', SPANISH) }

function search(query, { own = [], languages = ['en'], ...fields } = {}) {
  const guides = Object.keys(ENGLISH).map(id => [id, { id, title: `${id} cancer`, language: 'en', ...fields[id] }])
  const indexes = languages.map(language => INDEXES[language])
  return searchPassages(query, { indexes, guidesById: new Map(guides), ownIds: new Set(own) })
}
const places = matches => matches.map(({ guide, section }) => `${guide.id}/${section}`)
const marked = match => snippetOf(match).reduce((all, { text, wanted }) => all + (wanted ? `[${text}]` : text), '')

test.each([
  ['spelling', 'lumpektomy', 'A [lumpectomy] removes'],
  ['spelling by ear', 'nawsea', 'have [nausea]'],
  ['word endings', 'removing tumours', '[removes] the [tumor]'],
  ['filler words', 'what can I do about my hair loss', '[Hair] [loss] often'],
  ['an unfinished word', 'lumpec', '[lumpectomy]'],
  ['a word typed in halves', 'gall bladder', '[gallbladder]'],
  ['an everyday word', 'queasy', '[nausea]'],
  ['a mistyped brand name', 'herceptan', '[Trastuzumab]'],
  ['a stage in figures, found in a heading', 'stage 4', 'The gallbladder'],
])('forgives %s', (_, query, snippet) => {
  expect(marked(search(query)[0])).toContain(snippet)
})

test('shared text appears once, signs of another cancer come late, and a link label last', () => {
  const found = search('nausea')
  expect(places(found)).toEqual(['breast/side_effects', 'colon/treatment', 'brain/overview', 'label/side_effects'])
  expect([found[0].heading, found[0].countOtherGuides()]).toEqual(['Eating', 1])
})

test('the user’s own guides come first and are named for shared text, but never with a bare label', () => {
  expect(places(search('nausea', { own: ['colon'] })).slice(0, 2)).toEqual(['colon/side_effects', 'colon/treatment'])
  expect(places(search('nausea', { own: ['brain'] }))[0]).toBe('brain/overview')
  expect(places(search('nausea', { own: ['label'] })).at(-1)).toBe('label/side_effects')
})

test('a cancer named in the query picks its guide', () => {
  expect(search('colon cancer nausea')[0].guide.id).toBe('colon')
})

test('a withdrawn guide gives no passage, and text that it shared is still found', () => {
  const breast = { absence: 'withdrawn' }
  expect(search('lumpectomy', { breast })).toEqual([])
  const [shared] = search('nausea', { breast })
  expect([shared.guide.id, shared.countOtherGuides()]).toEqual(['colon', 0])
})

test('Spanish passages come first, and take the place of that guide’s English ones', () => {
  const inSpanish = { languages: ['es', 'en'], breast: { language: 'es' } }
  expect(marked(search('se me cae el pelo', inSpanish)[0])).toContain('[cabello]')
  expect(marked(search('nausea', inSpanish)[0])).toContain('[náuseas]')
  expect(places(search('nausea', inSpanish)).slice(0, 2)).toEqual(['breast/side_effects', 'colon/side_effects'])
  expect(search('nausea', { ...inSpanish, own: ['colon'] })[0].guide.id).toBe('colon')
  expect(search('lumpectomy', inSpanish)).toEqual([])
})

test.each(['', 'the and of', 'diabetes', 'hospice', 'thrush', 'neutropenia', 'zzzz cancer', 'constructor', '癌'])(
  'finds nothing for "%s"',
  query => {
    expect(search(query)).toEqual([])
  },
)

test('a snippet starts with the sentence, and shows where it was cut', () => {
  const snippet = text => marked({ text, weightOf: word => Number(word === 'fever') })
  const words = 'and more words '.repeat(20)
  expect(snippet(`First ${words}end. It does not cause fever. Then ${words}end.`)).toBe('It does not cause [fever].')
  expect(snippet(`First ${words}fever ${words}end.`)).toMatch(/^…\w.{60,80}\[fever\].{90,130}\w…$/)
})

test('any query gives each text at most once', () => {
  const words = fc.array(fc.oneof(fc.string(), fc.constantFrom('nausea', 'hair', 'loss', 'the', 'cancer')))
  fc.assert(
    fc.property(words, typed => {
      const texts = search(typed.join(' ')).map(({ text }) => text)
      expect(new Set(texts).size).toBe(texts.length)
    }),
    { seed: 19, numRuns: 200 },
  )
})
