import { formatInstant, joinParts } from '@/shared/lib'
import { inLanguage, t } from '.'

test('a right-to-left name is isolated wherever it joins our words, and other text is left alone', () => {
  expect(joinParts(['אומגה 3', '1000 mg'], ' ')).toBe('\u2068אומגה 3\u2069 1000 mg')
  expect(t('common.clearField', { field: 'אומגה 3' })).toBe('Clear \u2068אומגה 3\u2069')
  expect(t('common.clearField', { field: '<b> & $& {{field}} $t(common.ok)' })).toBe(
    'Clear <b> & $& {{field}} $t(common.ok)',
  )
})

test('another language can be borrowed, dates included', () => {
  const build = () => formatInstant('2027-03-22T13:05:00Z')
  expect([inLanguage('es', build), build()]).toEqual([
    '22 mar 2027 a la 1:05\u00a0p.m.',
    'Mar 22, 2027 at 1:05\u00a0PM',
  ])
})
