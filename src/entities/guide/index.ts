export { guideKinds } from './model/guide'
