import { once } from 'node:events'
import { readdirSync, readFileSync } from 'node:fs'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { SAMPLE_INDEX, sampleGuide } from './sampleGuides'

/** Answers `GET /guides/<name>`, where the name is `index` or a guide's id. */
type Responder = (name: string, response: ServerResponse) => void

export function sendJson(response: ServerResponse, body: string | Buffer | undefined) {
  response.writeHead(body === undefined ? 404 : 200, { 'Content-Type': 'application/json' }).end(body)
}

export const fromSamples: Responder = (name, response) =>
  sendJson(response, JSON.stringify(name === 'index' ? SAMPLE_INDEX : sampleGuide(name)))

/** Serves the files in `<folder>/guides`, and nothing outside it. */
export function fromFolder(folder: string): Responder {
  const names = new Set(readdirSync(join(folder, 'guides')))
  return (name, response) =>
    sendJson(response, names.has(name) ? readFileSync(join(folder, 'guides', name)) : undefined)
}

/** Listens on loopback only. Port 0 takes any free one. */
export async function startGuideServer(respond: Responder, port = 0) {
  const server = createServer((request, response) => {
    // The preview is served from another port.
    response.setHeader('Access-Control-Allow-Origin', '*')
    response.setHeader('Access-Control-Expose-Headers', 'Retry-After')
    response.setHeader('Cache-Control', 'no-store')
    respond(/^\/guides\/([^/?]+)$/.exec(request.url ?? '')?.[1] ?? '', response)
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
