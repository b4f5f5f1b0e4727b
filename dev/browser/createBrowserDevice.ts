import { createGuideClient } from '@/shared/api'
import { systemClock, type Device } from '@/shared/device'
import { createGuideStandIn } from '../guides/guideStandIn'
import { createArchive } from '../standIns/archive'
import { createCalendar } from '../standIns/calendar'
import { createLocale } from '../standIns/locale'
import { createLock } from '../standIns/lock'
import { createNetwork } from '../standIns/network'
import { createNotifications } from '../standIns/notifications'
import { createPhotos } from '../standIns/photos'
import { createStorage } from '../standIns/storage'
import { browserCamera } from './browserCamera'
import { browserDocuments } from './browserDocuments'
import { browserShelf } from './browserShelf'
import { DateInput } from './DateInput'
import { chooseFiles, download } from './files'
import { HtmlFrame } from './HtmlFrame'
import type { PreviewOptions } from './options'

export function createBrowserDevice({ switches, guidesUrl, guidesEsUrl, textScale }: PreviewOptions) {
  const shelves = {
    storage: browserShelf<string>('storage'),
    flags: browserShelf<string>('flags'),
    photos: browserShelf<Blob>('photos'),
    calendar: browserShelf<string>('calendar'),
    notifications: browserShelf<string>('notifications'),
  }
  const network = createNetwork(switches, () => navigator.onLine)
  window.ononline = window.onoffline = () => switches.setState({})

  const device = {
    storage: createStorage(shelves.storage, switches, shelves.flags),
    calendar: createCalendar(shelves.calendar, switches),
    photos: createPhotos(shelves.photos, switches, browserCamera),
    network,
    guides: network.guard(guidesUrl ? createGuideClient(guidesUrl) : createGuideStandIn(switches)),
    guidesEs: guidesEsUrl ? network.guard(createGuideClient(guidesEsUrl)) : undefined,
    notifications: createNotifications(shelves.notifications, switches, systemClock),
    lock: createLock(switches),
    locale: createLocale(() => navigator.languages),
    documents: browserDocuments,
    archive: createArchive(shelves.photos, { save: download, choose: async () => (await chooseFiles({}))[0] }),
    clock: systemClock,
    system: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener')
        return Promise.resolve(true)
      },
      openSettings: () =>
        Promise.resolve(switches.setState({ calendar: 'allowed', camera: 'allowed', notifications: 'allowed' })),
      hideLaunchScreen: () => Promise.resolve(),
      fontScale: () => textScale,
    },
    datePicker: { Control: DateInput },
    HtmlView: HtmlFrame,
  } satisfies Device
  return { ...device, switches, shelves }
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>
