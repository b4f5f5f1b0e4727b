import { Linking, PixelRatio } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import type { SystemPort } from '@/shared/device'

export const system: SystemPort = {
  // `canOpenURL` says no to any scheme that the manifest does not list, so just try.
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  fontScale: () => PixelRatio.getFontScale(),
}
