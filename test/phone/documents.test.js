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

test('closing either dialog is not a fault, and leaves no file', async () => {
  phone.dialogOutcome = 'cancelled'
  await documents.print(SHEET)
  await documents.sharePdf(SHEET)
  expect([...phone.printed, ...phone.shared, ...filesOnPhone()]).toEqual([])
})

test('a shared PDF has its name, and stays only while the chosen app may still need it', async () => {
  await documents.sharePdf({ ...SHEET, fileName: 'Care plan' })
  await documents.sharePdf(SHEET)
  expect(phone.shared[1]).toMatchObject({ name: 'Visit-sheet-10-03.pdf', type: 'application/pdf' })
  expect(phone.shared[1].read()).toBe(SHEET.html)
  expect(filesOnPhone()).toHaveLength(IOS ? 0 : 1)

  await documents.clearTemporary()
  expect(filesOnPhone()).toEqual([])
})

test('a PDF that could not be finished is a fault, and its remains are removed', async () => {
  phone.diskFull = true
  await expect(documents.sharePdf(SHEET)).rejects.toThrow()
  expect([...phone.shared, ...filesOnPhone()]).toEqual([])
})
