// Hermes has no `crypto.getRandomValues`, which record ids are made from.
import 'react-native-get-random-values'
import { createGuideClient } from '@/shared/api'
import type { Device } from '@/shared/device'
import { archive } from './archive'
import { calendar } from './calendar'
import { createClock } from './clock'
import { datePicker } from './datePicker'
import { documents } from './documents'
import { isGuideAddress } from './guideAddress'
import { HtmlView } from './HtmlView'
import { locale } from './locale'
import { lock } from './lock'
import { createNetwork } from './network'
import { createNotifications } from './notifications'
import { photos } from './photos'
import { storage } from './storage'
import { system } from './system'

const guideServiceAt = (address = '') =>
  isGuideAddress(address, __DEV__ ? 'debug' : 'release') ? createGuideClient(address) : undefined

export function createPhoneDevice(): Device {
  return {
    storage,
    calendar,
    photos,
    network: createNetwork(),
    guides: guideServiceAt(process.env.EXPO_PUBLIC_GUIDES_URL),
    guidesEs: guideServiceAt(process.env.EXPO_PUBLIC_GUIDES_ES_URL),
    notifications: createNotifications(),
    lock,
    locale,
    documents,
    archive,
    clock: createClock(),
    system,
    datePicker,
    HtmlView,
  }
}
