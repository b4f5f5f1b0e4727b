import { medications } from '@/entities/medication'
import { symptomEntries, typeNamed } from '@/entities/symptom'
import { isoOf, MINUTE } from '@/shared/lib'
import { sweepPhotos } from '@/shared/photos'
import { enterMedication, start } from '../support/actions'

const addEntries = (records, count, minutesApart) =>
  records.change(change => {
    const symptomTypeId = typeNamed(change, 'Pain', 0).id
    for (let index = 0; index < count; index++) {
      const recordedAt = isoOf(Date.parse('2026-01-01') + index * minutesApart * MINUTE)
      change.put(symptomEntries, { id: `entry${index}`, symptomTypeId, severity: index % 11, recordedAt })
    }
  })

test.each([
  ['empty text', () => ''],
  ['cut short', text => text.slice(0, 60)],
])('with the medications %s, 300 entries open, the damage is reported and its bytes are kept', async (_, spoil) => {
  const first = await start()
  const { values } = first.device
  await enterMedication(first, 'tablet', {})
  await addEntries(first.records, 300, 600)
  const spoiled = spoil(values.get('medications'))
  values.set('medications', spoiled)

  const second = await start(first.device)
  expect(await second.records.read(symptomEntries)).toHaveLength(300)
  expect(second.records.status.getState().damage).toEqual([
    { key: 'medications', label: medications.label, cause: 'unparsable' },
  ])

  await enterMedication(second, 'new', {})
  expect([...values].filter(([key]) => key.startsWith('damaged/')).map(([, text]) => text)).toEqual([spoiled])
})

test('storage that comes back empty while photos remain is damage, and costs no photo', async () => {
  const first = await start()
  const { values, photoFiles } = first.device
  photoFiles.set('photos/a.jpg', new Blob(['a']))
  await enterMedication(first, 'tablet', { photoUris: ['photos/a.jpg'] })
  const stored = new Map(values)
  values.clear()

  const second = await start(first.device)
  expect(second.records.status.getState().damage).toMatchObject([{ cause: 'missing' }])
  await expect(enterMedication(second, 'new', {})).rejects.toThrow('Not saved')

  stored.forEach((text, key) => values.set(key, text))
  await second.records.open()
  expect(second.records.all(medications)).toHaveLength(1)

  values.clear()
  const third = await start(first.device)
  await third.records.acceptLoss()
  await enterMedication(third, 'new', {})
  await sweepPhotos(await start(first.device))
  expect(photoFiles.size).toBe(1)
})

test('storage that comes back empty is damage on a phone with no photos too', async () => {
  const { device } = await start()
  await device.storage.setFlag('in-use', true)
  expect((await start(device)).records.status.getState().damage).toMatchObject([{ cause: 'missing' }])
})

test('with 200,000 entries, tens of thousands in a month, no stored value passes 1 MB', async () => {
  const { records, device } = await start()
  const write = jest.spyOn(device.storage, 'write')

  await addEntries(records, 200_000, 1)

  expect(Math.max(...write.mock.calls.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(1e6)
  expect(await (await start(device)).records.read(symptomEntries)).toHaveLength(200_000)
})
