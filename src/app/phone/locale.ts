import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize'
import type { LocalePort } from '@/shared/device'

export const locale: LocalePort = {
  languages: () => getLocales().map(({ languageCode }) => languageCode),
  region: () => ({
    country: getCountry(),
    uses24Hours: uses24HourClock(),
    decimalMark: getNumberFormatSettings().decimalSeparator,
    usesMetric: usesMetricSystem(),
    usesCelsius: getTemperatureUnit() === 'celsius',
  }),
}
