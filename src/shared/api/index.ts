export { createGuideClient, OversizeError, RefusalError } from './guideClient'
