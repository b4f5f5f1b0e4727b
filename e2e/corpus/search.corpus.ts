import { expect, test } from '@playwright/test'
import { searchGuides } from '../../src/entities/guide/search/guideSearch'
import { INDEX } from './corpus'
import { SEARCH_TRIAL } from './searchTrial'

const titlesFor = typed => searchGuides(INDEX, typed).map(({ title }) => title)

for (const [typed, wanted, ...below] of [
  ['kidney cancer', 'Renal Cell Cancer'],
  ['pancreas cancer', 'Pancreatic Cancer', 'Childhood Pancreatic Cancer'],
  ['ALL', 'Acute Lymphoblastic Leukemia', 'Gallbladder Cancer', 'Small Cell Lung Cancer'],
  ['oesophageal cancer', 'Esophageal Cancer'],
  ['non hodgkins lymphoma', 'Non-Hodgkin Lymphoma'],
  ['triple negative', 'Triple-Negative Breast Cancer (TNBC)'],
  ['sezary', 'Mycosis Fungoides (Including Sézary Syndrome)'],
  ['prostrate cancer', 'Prostate Cancer'],
]) {
  test(`"${typed}" has ${wanted} among the first three`, () => {
    const titles = titlesFor(typed)
    expect(titles.slice(0, 3)).toContain(wanted)
    expect(titles.slice(titles.indexOf(wanted))).toEqual(expect.arrayContaining(below))
  })
}

for (const [typed, first] of [
  ['breast canser', /^Breast Cancer$/],
  ['lung caner', /Lung Cancer$/],
  ['limfoma', /Lymphoma$/],
  ['tounge cancer', /^Lip and Oral Cavity Cancer$/],
  ['throte cancer', /^Oropharyngeal Cancer$/],
]) {
  test(`"${typed}" finds its guide first`, () => {
    expect(titlesFor(typed)[0]).toMatch(first)
  })
}

test('another illness or a symptom finds no cancer type', () => {
  expect(['diabetes', 'mouth sores', 'bone pain', 'hair loss', 'neutropenia', 'ache'].flatMap(titlesFor)).toEqual([])
})

test('every title finds its own guide first', () => {
  expect(INDEX.map(({ title }) => titlesFor(title)[0])).toEqual(INDEX.map(({ title }) => title))
})

test('a trial string misses only when its first word is in none of the guide’s names', () => {
  const missed = SEARCH_TRIAL.filter(([typed, wanted]) => !titlesFor(typed).slice(0, 3).includes(wanted))
  console.log(`${SEARCH_TRIAL.length - missed.length} of ${SEARCH_TRIAL.length} names`)
  expect(SEARCH_TRIAL.length - missed.length).toBeGreaterThanOrEqual(25)
  for (const [typed, wanted] of missed) {
    const { title, synonyms } = INDEX.find(guide => guide.title === wanted)
    expect([title, ...synonyms].join().toLowerCase()).not.toContain(typed.split(' ')[0])
  }
})
