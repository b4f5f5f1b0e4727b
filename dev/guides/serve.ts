import { fromFolder, fromSamples, startGuideServer } from './guideServer'

async function serve(folder: string | undefined) {
  const port = Number(process.env.GUIDES_PORT ?? 8090)
  const { url } = await startGuideServer(folder ? fromFolder(folder) : fromSamples, port)
  console.log(`Serving ${folder ?? 'the sample guides'} at ${url}`)
  console.log(`Add ?guides=${url} to the preview’s address.`)
}

serve(process.argv[2]).catch((error: Error) => {
  console.error(`Could not serve the guides: ${error.message}`)
  process.exitCode = 1
})
