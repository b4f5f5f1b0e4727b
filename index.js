import { AppRegistry } from 'react-native'
import { createPhoneDevice } from '@/app/phone'
import { createApp } from '@/app'

// Made once: Android may mount the app again, and two apps on one storage would overwrite each other's records.
const Fernway = createApp(createPhoneDevice())

AppRegistry.registerComponent('main', () => Fernway)
