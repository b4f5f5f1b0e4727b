import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { isGuideAddress } from '@/app/phone/guideAddress'
import { linkingFaults, readLinking } from './autolinking'
import { buildReleaseBundle, bundleFaults } from './releaseBundle'
import { PLATFORMS, type Platform } from './tools'

function addressFaults(setting: string): string[] {
  const address = process.env[setting]
  console.log(`${setting}: ${address || 'none set'}`)
  return address && !isGuideAddress(address, 'release') ? [`A release would ignore the address in ${setting}`] : []
}

function platformFaults(platform: Platform, folder: string): string[] {
  const linking = readLinking(platform)
  const bundle = buildReleaseBundle(platform, folder)
  const size = `${(bundle.bytes / 1e6).toFixed(2)} MB of bytecode`
  console.log(`${platform}: ${size} from ${bundle.sources.length} modules, ${linking.linked.length} native libraries`)
  return [...linkingFaults(linking), ...bundleFaults(bundle)].map(fault => `${platform}: ${fault}`)
}

if (existsSync('.env')) {
  process.loadEnvFile()
}

const folder = mkdtempSync(path.join(tmpdir(), 'fernway-release-'))
try {
  const faults = [
    ...['EXPO_PUBLIC_GUIDES_URL', 'EXPO_PUBLIC_GUIDES_ES_URL'].flatMap(addressFaults),
    ...PLATFORMS.flatMap(platform => platformFaults(platform, folder)),
  ]
  faults.forEach(fault => console.error(fault))
  process.exitCode = faults.length > 0 ? 1 : 0
} finally {
  rmSync(folder, { recursive: true })
}
