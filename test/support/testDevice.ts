import { Text } from 'react-native'
import { createGuideStandIn } from '@dev/guides/guideStandIn'
import { createArchive } from '@dev/standIns/archive'
import { createCalendar } from '@dev/standIns/calendar'
import { createLocale } from '@dev/standIns/locale'
import { createLock } from '@dev/standIns/lock'
import { createNetwork } from '@dev/standIns/network'
import { createNotifications } from '@dev/standIns/notifications'
import { createPhotos } from '@dev/standIns/photos'
import { memoryShelf } from '@dev/standIns/shelf'
import { createStorage } from '@dev/standIns/storage'
import { createSwitches } from '@dev/standIns/switches'
import { createRecords } from '@/app/createRecords'
import { systemClock } from '@/shared/device'

const camera = {
  choose: () => Promise.resolve([new Blob(['photo'])]),
  measure: () => Promise.resolve({ width: 4000, height: 3000 }),
  encode: (_, encoding) => Promise.resolve(new Blob([JSON.stringify(encoding)])),
  addressOf: () => 'file:///photo.jpg',
}

/** The stand-ins over maps, with a clock that a test sets. */
export function createTestDevice(startsAt = '2027-03-10T15:00:00Z') {
  const switches = createSwitches()
  const values = new Map()
  const photoFiles = new Map()
  const savedFiles = []
  const network = createNetwork(switches)
  const done = () => Promise.resolve()
  let now = new Date(startsAt).getTime()
  const clock = { ...systemClock, now: () => now, set: instant => (now = new Date(instant).getTime()) }
  return {
    switches,
    values,
    photoFiles,
    savedFiles,
    storage: createStorage(memoryShelf(values), switches),
    calendar: createCalendar(memoryShelf(), switches),
    photos: createPhotos(memoryShelf(photoFiles), switches, camera),
    network,
    guides: network.guard(createGuideStandIn(switches)),
    documents: {
      print: jest.fn(done),
      sharePdf: jest.fn(done),
      shareFiles: jest.fn(done),
      clearTemporary: jest.fn(done),
    },
    archive: createArchive(memoryShelf(photoFiles), {
      save: file => savedFiles.push(file),
      choose: () => Promise.resolve(savedFiles.at(-1)),
    }),
    clock,
    guidesEs: undefined,
    notifications: createNotifications(memoryShelf(), switches, clock),
    lock: createLock(switches),
    locale: createLocale(() => ['en-US']),
    system: {
      openUrl: jest.fn(() => Promise.resolve(true)),
      openSettings: done,
      hideLaunchScreen: done,
      fontScale: () => 1,
    },
    datePicker: { open: jest.fn(({ value }) => Promise.resolve(value)) },
    HtmlView: Text,
  }
}

/** Starts, or restarts, the app's records on a device. */
export async function openRecords(device) {
  const records = createRecords(device)
  await records.open()
  return records
}
