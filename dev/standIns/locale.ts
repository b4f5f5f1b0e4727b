import type { LocalePort } from '@/shared/device'

/** A phone left at the defaults of its first language tag. */
export function createLocale(tagsOf: () => readonly string[]): LocalePort {
  return {
    languages: () => tagsOf().map(tag => tag.slice(0, 2)),
    region() {
      const [tag = 'en-US'] = tagsOf()
      const country = /-([A-Z]{2})\b/.exec(tag)?.[1] ?? 'US'
      return {
        country,
        uses24Hours: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
        decimalMark: (0.5).toLocaleString(tag).charAt(1),
        usesMetric: country !== 'US',
        usesCelsius: country !== 'US',
      }
    },
  }
}
