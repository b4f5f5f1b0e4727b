import type { GuideService, NetworkPort } from '@/shared/device'
import type { Switches } from './switches'

export function createNetwork(switches: Switches, isConnected = () => true) {
  const port: NetworkPort = {
    isOnline: () => isConnected() && switches.getState().offline === '0',
    subscribe: onChange => switches.subscribe(onChange),
  }
  const whenOnline = (request: () => Promise<unknown>) =>
    port.isOnline() ? request() : Promise.reject(new Error('Offline'))
  return {
    ...port,
    /** Makes a service unreachable while the phone is offline. */
    guard: (service: GuideService): GuideService => ({
      fetchIndex: () => whenOnline(() => service.fetchIndex()),
      fetchGuide: id => whenOnline(() => service.fetchGuide(id)),
    }),
  }
}
