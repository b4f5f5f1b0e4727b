export { GuideDetailScreen } from './GuideDetailScreen'
