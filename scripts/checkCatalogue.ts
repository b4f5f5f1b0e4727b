import { readdirSync, readFileSync } from 'node:fs'
import { en } from '../src/shared/i18n/en'
import { es } from '../src/shared/i18n/es'

// The type check finds a missing key. This finds an unused one, and a translation with other values than its English.

const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter(file => /(?<!\.test)\.tsx?$/.test(file))
  .map(file => readFileSync(`src/${file}`, 'utf8'))
  .join('\n')

/** As in `shell.tab.${name}`, where the type check holds the last part. */
const families = [...source.matchAll(/`(\w+\.\w+\.)\$\{/g)].map(([, family = '']) => family)

const isUsed = (key: string) =>
  source.includes(`'${key.replace(/_(one|other)$/, '')}'`) || families.some(family => key.startsWith(family))

const valuesOf = (text = '') => [...new Set(text.match(/\{\{(?!count\})\w+\}\}/g))].sort().join()

const spanish: Record<string, Record<string, string>> = es

const faults = Object.entries<Record<string, string>>(en).flatMap(([area, texts]) =>
  Object.entries(texts).flatMap(([name, text]) => [
    ...(isUsed(`${area}.${name}`) ? [] : [`${area}.${name} is not used`]),
    ...(valuesOf(text) === valuesOf(spanish[area]?.[name]) ? [] : [`${area}.${name} has other values in Spanish`]),
  ]),
)

faults.forEach(fault => console.error(fault))
process.exitCode = faults.length > 0 ? 1 : 0
