export { GuideListScreen } from './GuideListScreen'
