export { createGuideClient } from './guideClient'
