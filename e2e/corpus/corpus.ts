import { readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

export const FOLDER = process.env.GUIDE_CORPUS

if (!FOLDER) {
  throw new Error('Set GUIDE_CORPUS to a folder that holds guides/index and a file for each guide.')
}

export const SPANISH_FOLDER = `${resolve(FOLDER)}-es`

export const readReply = name => JSON.parse(readFileSync(join(FOLDER, 'guides', name), 'utf8'))

export const INDEX = readReply('index')
