import { documents } from '@/app/phone/documents'
import { filesOnPhone } from './doubles/files'
import { IOS, phone } from './doubles/phone'

const SHEET = { html: '<p>Nausea</p>', fileName: 'Visit sheet 10/03', paper: 'a4' }

test.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
])('prints on %s paper', async (paper, size) => {
  await documents.print({ ...SHEET, paper })
  expect(phone.printed).toMatchObject([{ html: SHEET.html, ...size }])
})

test('closing either dialog is not a fault', async () => {
  phone.dialogOutcome = 'cancelled'
  await documents.print(SHEET)
  await documents.sharePdf(SHEET)
  expect([...phone.printed, ...phone.shared]).toEqual([])
})

test('a shared PDF has its name, and stays only while the chosen app may still need it', async () => {
  await documents.sharePdf({ ...SHEET, fileName: 'Care plan' })
  await documents.sharePdf(SHEET)
  expect(phone.shared[1]).toMatchObject({ name: 'Visit-sheet-10-03.pdf', type: 'application/pdf' })
  expect(phone.shared.map(({ read }) => read())).toEqual([SHEET.html, SHEET.html])
  expect(filesOnPhone()).toHaveLength(IOS ? 0 : 2)

  await documents.clearTemporary()
  expect(filesOnPhone()).toEqual([])
})

test('text files are shared together, under plain names', async () => {
  await documents.shareFiles([
    { fileName: 'síntomas.csv', text: 'Náusea,4' },
    { fileName: '../doses.csv', text: '½' },
  ])
  expect(phone.shared.map(({ name, read }) => [name, read()])).toEqual([
    ['sintomas.csv', 'Náusea,4'],
    ['..-doses.csv', '½'],
  ])
  await documents.clearTemporary()
  expect(filesOnPhone()).toEqual([])
})

test('a PDF that could not be finished is a fault, and its remains are removed', async () => {
  phone.diskFull = true
  await expect(documents.sharePdf(SHEET)).rejects.toMatchObject({ reason: 'full' })
  expect([...phone.shared, ...filesOnPhone()]).toEqual([])
})
