export { GuideDownloadsProvider } from './ui/GuideDownloadsProvider'
export { RefreshGuidesRow } from './ui/RefreshGuidesRow'
