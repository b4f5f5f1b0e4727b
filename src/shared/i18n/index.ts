export type { LabelKey } from './catalogue'
export { isolate, leftToRight } from './isolate'
export { currentRegion, setRegion, usualPaper, weekdaysInOrder, type Region } from './region'
export { currentLanguage, inLanguage, LANGUAGES, setLanguage, t, useLanguage, type Language } from './translate'
