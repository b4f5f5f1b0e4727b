import type { ComponentType } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { followLanguage } from '@/features/choose-language'
import { finishErasing } from '@/features/erase-all'
import { GuideDownloadsProvider } from '@/features/refresh-guides'
import { DeviceContext, type Device } from '@/shared/device'
import { RootStack } from './navigation/RootStack'
import { CrashBoundary } from './providers/CrashBoundary'
import { Housekeeping } from './providers/Housekeeping'
import { LockedOverlays } from './providers/LockedOverlays'
import { OpenRecords } from './providers/OpenRecords'
import { createReminders } from './providers/Reminders'
import { SystemPalette } from './providers/SystemPalette'
import { createRecords } from './createRecords'

/** The whole app on a given device. A second app on the same storage is a restart. */
export function createApp(device: Device): ComponentType {
  const records = createRecords(device)
  const opening = Promise.allSettled([records.open(), finishErasing({ records, device })])
  followLanguage({ records, device })
  const Reminders = createReminders({ records, device })

  return function Fernway() {
    return (
      <DeviceContext value={device}>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider>
            <KeyboardProvider preload={false}>
              <SystemPalette>
                <OpenRecords records={records} opening={opening}>
                  <Housekeeping />
                  <CrashBoundary>
                    <GuideDownloadsProvider>
                      <LockedOverlays>
                        <Reminders>
                          <RootStack />
                        </Reminders>
                      </LockedOverlays>
                    </GuideDownloadsProvider>
                  </CrashBoundary>
                </OpenRecords>
              </SystemPalette>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    )
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
