export { readableHtml } from './html/readableHtml'
export { canDownload, outdatedGuides, putIndex, readGuideText, savedCopies, saveGuideText } from './model/cache'
export type { GuideRef } from './model/cache'
export { fingerprintOf } from './model/fingerprint'
export {
  guideIndex,
  guideKinds,
  guidePins,
  guideServices,
  guideTexts,
  MOST_GUIDES,
  SECTION_KEYS,
  startCard,
} from './model/guide'
export type { Guide, GuideSummary, GuideText, SectionKey } from './model/guide'
export { guideLanguages, letterOf } from './model/guideList'
export { useGuideCounts, useGuideList, useGuideSearch, useGuideText, useGuideTitle } from './model/hooks'
export { foreignLanguageOf, sectionName, standingOf } from './model/labels'
export { readGuideReply, readIndexReply } from './model/replies'
export { PassageIndex } from './passages/passageIndex'
export { searchPassages, type PassageMatch } from './passages/searchPassages'
export { snippetOf } from './passages/snippet'
export { buildVolume, volumeFromText, volumeToText, type Volume } from './passages/volume'
