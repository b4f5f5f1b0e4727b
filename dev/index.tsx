import { AppRegistry } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { createApp } from '@/app'
import { createBrowserDevice } from './browser/createBrowserDevice'
import { loadFonts } from './browser/fonts'
import { readOptions } from './browser/options'
import { addSampleOnce } from './browser/sampleLoader'
import { scaleText } from './browser/textScale'
import { showNotifications } from './panel/Notifications'
import { showPanel } from './panel/Panel'

async function start() {
  const options = readOptions(location.search)
  const device = createBrowserDevice(options)
  await loadFonts()
  scaleText(options.textScale)
  await (options.sample && addSampleOnce(device, options.sample))
  showPanel(device)
  showNotifications(device)
  // Keeps the controls of hidden tabs out of the focus order.
  enableScreens(true)
  // Browser tests read the stand-ins and turn their switches through this.
  Object.assign(window, { fernway: device })

  AppRegistry.registerComponent('Fernway', () => createApp(device))
  AppRegistry.runApplication('Fernway', { rootTag: document.getElementById('root') })
}

start()
