const SECURE = /^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/i
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/[^\s?#]*)?$/i

/** Over plain HTTP, anyone on the network could see which guide is asked for, or change its text. */
export function isGuideAddress(address: string, build: 'debug' | 'release'): boolean {
  return SECURE.test(address) || (build === 'debug' && LOOPBACK.test(address))
}
