export { eraseAll, finishErasing } from './model/eraseAll'
export { LostEventsBanner } from './ui/LostEventsBanner'
