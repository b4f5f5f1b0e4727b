import { LIGHT } from '@/shared/appearance'
import { sectionPage } from './sectionPage'

test('a title stays text', () => {
  const guide = { title: '<img> &lt;', language: 'en' }
  const page = sectionPage({ body: '', section: 'Overview', guide, withTitle: true, palette: LIGHT, scale: 1 })
  expect(page).toContain('&lt;img&gt; &amp;lt;')
})
