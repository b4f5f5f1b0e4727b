import { pickBackup, readBackup, restoreBackup } from '@/features/back-up'
import { personalData, start } from './support/actions'
import { withoutCalendarIds } from './support/everyField'
import { formatOnePhone, sampleFile } from './support/formatOne'

describe.each([
  ['1', 'format one sample', ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg']],
  // This one was locked with curled quotes and a long dash.
  ['1-full', 'it\'s a "fuller" sample -- format one', ['photos/label.jpg']],
  ['2', 'format two sample', ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg', 'photos/report.jpg']],
])('the format sample %s', (sample, passphrase, photos) => {
  test('opens whole from storage, and what no migration reads is as it was', async () => {
    const device = formatOnePhone(sample)
    const stored = [...device.values].map(([key, text]) => [key.split('/')[0], JSON.parse(text).records])
    const { records } = await start(device)
    const migrated = records.migrations.flatMap(({ reads }) => reads)

    for (const [key, held] of stored.filter(([each]) => !migrated.includes(each))) {
      const kind = records.kinds.find(each => each.key === key)
      await records.read(kind)
      expect(held.map(({ id }) => records.get(kind, id))).toMatchObject(
        kind.version <= parseInt(sample, 10) ? held : held.map(({ id }) => ({ id })),
      )
    }
    await personalData(records)
    expect(records.status.getState().damage).toEqual([])
  })

  test('restores from its backup to the same records', async () => {
    const updated = await start(formatOnePhone(sample))
    const services = await start()
    const { archive, savedFiles, photoFiles } = services.device
    savedFiles.push(new Blob([sampleFile(`${sample}/backup.zip`)]))

    await restoreBackup(services, await readBackup(await pickBackup(archive), passphrase, services.records))

    expect(await personalData(services.records)).toEqual(withoutCalendarIds(await personalData(updated.records)))
    expect([...photoFiles.keys()].sort()).toEqual(photos)
  })
})
