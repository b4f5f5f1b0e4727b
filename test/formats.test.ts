import { readFileSync } from 'node:fs'
import { pickBackup, readBackup, restoreBackup } from '@/features/back-up'
import { start } from './support/actions'
import { withoutCalendarIds } from './support/everyField'
import { createTestDevice } from './support/testDevice'

// These files are what version 1 wrote. They are never edited: every later release must open them whole.
const sample = name => readFileSync(`${__dirname}/formats/1/${name}`)
const STORED = Object.entries(JSON.parse(sample('storage.json')))
const KINDS = STORED.map(([key, text]) => [key.split('/')[0], JSON.parse(text).records])
const kindOf = ({ records }, key) => records.kinds.find(kind => kind.key === key)

test('version 1 storage opens whole', async () => {
  const device = createTestDevice()
  STORED.forEach(([key, text]) => device.values.set(key, text))
  const services = await start(device)

  for (const [key, held] of KINDS) {
    expect(await services.records.read(kindOf(services, key))).toMatchObject(held)
  }
  expect([KINDS.length, services.records.status.getState().damage]).toEqual([19, []])
})

test('a version 1 backup restores whole', async () => {
  const services = await start()
  const { archive, savedFiles, photoFiles } = services.device
  savedFiles.push(new Blob([sample('backup.zip')]))

  await restoreBackup(
    services,
    await readBackup(
      await pickBackup(archive),
      'format one sample',
      services.records.kinds,
      services.records.migrations,
    ),
  )

  for (const [key, held] of KINDS.filter(([each]) => kindOf(services, each).scope === 'personal')) {
    expect(await services.records.read(kindOf(services, key))).toMatchObject(withoutCalendarIds(held))
  }
  expect([...photoFiles.keys()]).toEqual(['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg'])
})
