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
import { createNetwork } from './network'
import { photos } from './photos'
import { storage } from './storage'
import { system } from './system'

export function createPhoneDevice(): Device {
  const address = process.env.EXPO_PUBLIC_GUIDES_URL ?? ''
  return {
    storage,
    calendar,
    photos,
    network: createNetwork(),
    guides: isGuideAddress(address, __DEV__ ? 'debug' : 'release') ? createGuideClient(address) : undefined,
    documents,
    archive,
    clock: createClock(),
    system,
    datePicker,
    HtmlView,
  }
}
