import NetInfo from '@react-native-community/netinfo'
import { createStore } from 'zustand'
import { watchForeground, type NetworkPort } from '@/shared/device'

export function createNetwork(): NetworkPort {
  const online = createStore(() => true)
  // Left alone, the library asks a Google server every minute whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false))
  // iOS tells an app nothing of the changes that happen while it is in the background.
  watchForeground(NetInfo.refresh)
  return { isOnline: online.getState, subscribe: online.subscribe }
}
