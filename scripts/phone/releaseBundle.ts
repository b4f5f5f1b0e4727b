import { readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { run, runScript, type Platform } from './tools'

const BYTECODE_LIMIT = 6_000_000
const UNSHIPPED = /^\/(dev|test|e2e|bench|scripts)\/|\/node_modules\/(react-native-web|react-dom)\//

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

export interface ReleaseBundle {
  bytes: number
  /** From the project's root, as in `/index.js`. */
  sources: string[]
}

/** React Native's own copy, found the way that Gradle finds it. */
function hermesCompiler() {
  const manifest = createRequire(require.resolve('react-native/package.json')).resolve('hermes-compiler/package.json')
  return path.join(manifest, '../hermesc', COMPILERS[process.platform] ?? 'linux64-bin/hermesc')
}

/** Runs the two commands of a release build, with the options that Gradle and Xcode give them. */
export function buildReleaseBundle(platform: Platform, folder: string): ReleaseBundle {
  const script = path.join(folder, `${platform}.js`)
  runScript('expo/bin/cli', [
    ...['export:embed', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
  ])
  run(hermesCompiler(), ['-w', '-emit-binary', '-O', '-output-source-map', '-out', `${script}.hbc`, script])
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] }
  return { bytes: statSync(`${script}.hbc`).size, sources }
}

export function bundleFaults({ bytes, sources }: ReleaseBundle): string[] {
  return [
    ...(bytes > BYTECODE_LIMIT ? [`the bytecode is ${bytes - BYTECODE_LIMIT} bytes over its limit`] : []),
    ...(sources.includes('/index.js') ? [] : ['the source map does not name /index.js, so it proves nothing']),
    ...sources.filter(source => UNSHIPPED.test(source)).map(source => `${source} is in the release`),
  ]
}
