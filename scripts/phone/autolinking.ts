import { existsSync } from 'node:fs'
import { dependencies } from '../../package.json'
import { runScript, type Platform } from './tools'

interface Found {
  name: string
  duplicates: unknown[] | null
}

export interface Linking {
  /** The app's own dependencies that have native code. */
  wanted: string[]
  linked: string[]
  installedTwice: string[]
}

function ask<T>(command: string, platform: string) {
  return JSON.parse(runScript('expo/bin/autolinking', [command, '--json', '--platform', platform])) as T
}

/** Asks the tool that Gradle and CocoaPods ask. */
export function readLinking(platform: Platform): Linking {
  const expoPlatform = platform === 'ios' ? 'apple' : platform
  const reactNative = ask<{ dependencies: object }>('react-native-config', platform)
  const expo = ask<{ modules: { packageName: string }[] }>('resolve', expoPlatform)
  const found = Object.values(ask<Record<string, Found[]>>('verify', expoPlatform)).flat()
  return {
    wanted: Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`)),
    linked: [...new Set([...Object.keys(reactNative.dependencies), ...expo.modules.map(one => one.packageName)])],
    installedTwice: found.filter(({ duplicates }) => duplicates?.length).map(({ name }) => name),
  }
}

export function linkingFaults({ wanted, linked, installedTwice }: Linking): string[] {
  return [
    ...wanted.filter(name => !linked.includes(name)).map(name => `${name} is not linked`),
    ...installedTwice.map(name => `${name} is installed twice`),
  ]
}
