export const localeModule = {
  getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false }],
  getCountry: () => 'GB',
  getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
  getTemperatureUnit: () => 'celsius',
  uses24HourClock: () => false,
  usesMetricSystem: () => true,
}
