import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import sharp from 'sharp'
import { FERN } from '@/shared/appearance/fern'
import { DARK, LIGHT } from '@/shared/appearance/palettes'

// Draws the app icons and launch screens of both native projects from the app's own mark and palettes.

const ANDROID = 'android/app/src/main/res'
const IOS = 'ios/Fernway/Images.xcassets'
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const LAUNCH_MARK = { disc: 128, fern: 92 }

/** Widths in points, each centred on the canvas. */
interface Mark {
  canvas: number
  disc?: number
  fern: number
}

function draw({ canvas, disc = 0, fern }: Mark, scale: number) {
  const pixels = canvas * scale
  const inset = (canvas - fern) / 2
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${canvas} ${canvas}">
      <circle cx="50%" cy="50%" r="${disc / 2}" fill="${LIGHT.brand}"/>
      <g transform="translate(${inset} ${inset}) scale(${fern / 100})">
        <path d="${FERN.leaves}" fill="${LIGHT.onFill}"/>
        <path d="${FERN.stem}" fill="none" stroke="${LIGHT.onFill}" stroke-width="${FERN.stemWidth}" stroke-linecap="round"/>
      </g>
    </svg>`
  return sharp(Buffer.from(svg.trim())).png()
}

async function write(path: string, content: string | Promise<Buffer>) {
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, await content)
}

function androidColors(colors: Record<string, string>) {
  const lines = Object.entries(colors).map(([name, color]) => `  <color name="${name}">${color}</color>\n`)
  return `<resources>\n${lines.join('')}</resources>\n`
}

async function drawAndroid() {
  const marks = {
    'mipmap-*/ic_launcher': { canvas: 48, disc: 44, fern: 34 },
    'mipmap-*/ic_launcher_foreground': { canvas: 108, fern: 60 },
    'drawable-*/ic_notification': { canvas: 24, fern: 27 },
    'drawable-*/bootsplash_logo': { canvas: 288, ...LAUNCH_MARK },
  }
  for (const [name, mark] of Object.entries(marks)) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      await write(`${ANDROID}/${name.replace('*', density)}.png`, draw(mark, scale).toBuffer())
    }
  }
  const { page, brand } = LIGHT
  await write(`${ANDROID}/values/colors.xml`, androidColors({ page, brand, icon_background: brand }))
  await write(`${ANDROID}/values-night/colors.xml`, androidColors({ page: DARK.page, brand: DARK.brand }))
}

function writeAsset(name: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)
  return write(`${IOS}/${name}/Contents.json`, `${json}\n`)
}

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(start => `0x${hex.slice(start, start + 2)}`)
  return { idiom: 'universal', color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } }
}

async function drawIos() {
  // The App Store refuses an icon that has an alpha channel.
  const icon = draw({ canvas: 1024, fern: 840 }, 1).flatten({ background: LIGHT.brand })
  await write(`${IOS}/AppIcon.appiconset/icon.png`, icon.toBuffer())

  const images = []
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`
    const logo = draw({ canvas: LAUNCH_MARK.disc, ...LAUNCH_MARK }, scale)
    await write(`${IOS}/BootSplashLogo.imageset/${filename}`, logo.toBuffer())
    images.push({ idiom: 'universal', filename, scale: `${scale}x` })
  }
  await writeAsset('BootSplashLogo.imageset', { images })

  const dark = { ...iosColor(DARK.page), appearances: [{ appearance: 'luminosity', value: 'dark' }] }
  await writeAsset('BootSplashBackground.colorset', { colors: [iosColor(LIGHT.page), dark] })
}

drawAndroid().then(drawIos)
