export { useBookmark } from './model/useBookmark'
export { useOwnGuides, type OwnGuide } from './model/useOwnGuides'
export { TextSizeButton } from './ui/TextSizeButton'
