import { execFileSync } from 'node:child_process'

export const PLATFORMS = ['ios', 'android'] as const

export type Platform = (typeof PLATFORMS)[number]

/** Gives what the program printed, and throws when it fails. */
export function run(program: string, args: string[]): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return execFileSync(program, args, { env, encoding: 'utf8', maxBuffer: Infinity, stdio: ['ignore', 'pipe', 'pipe'] })
}

export const runScript = (script: string, args: string[]) => run(process.execPath, [require.resolve(script), ...args])
