import { listGuides } from './guideList'

const guide = (id, title, absence) => ({ id, title, synonyms: [], absence })
const shown = ({ guides }) => guides.map(({ title, language }) => `${title} (${language})`)

const INDEXES = {
  en: [guide('breast', 'Breast cancer'), guide('colon', 'Colon cancer'), guide('skin', 'Skin cancer')],
  es: [guide('breast', 'Cáncer de mama'), guide('lung', 'Cáncer de pulmón'), guide('skin', 'Piel', 'withdrawn')],
}

test('in Spanish, a guide is Spanish unless that version is missing or withdrawn', () => {
  const list = listGuides(INDEXES, 'es')
  expect(shown(list)).toEqual(['Cáncer de mama (es)', 'Cáncer de pulmón (es)', 'Colon cancer (en)', 'Skin cancer (en)'])
  expect(list.byId.get('breast').synonyms).toEqual(['Breast cancer'])
})

test('in English, a Spanish-only guide is not listed, but a link to it still opens', () => {
  const list = listGuides(INDEXES, 'en')
  expect(shown(list)).toEqual(['Breast cancer (en)', 'Colon cancer (en)', 'Skin cancer (en)'])
  expect(list.byId.get('lung').language).toBe('es')
})

test.each(['unlisted', 'withdrawn'])('an %s guide whose title has a new id is listed once', absence => {
  const list = listGuides({ en: [guide('old', 'Colon Cancer', absence), guide('new', 'Colon cancer')], es: [] }, 'en')
  expect([shown(list), list.byId.get('old').id]).toEqual([['Colon cancer (en)'], 'new'])
})
