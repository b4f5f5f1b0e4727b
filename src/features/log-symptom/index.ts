export { correctable, createCheckIn, type CheckIn } from './model/checkIn'
export { entryRules, saveEntry } from './model/entryForm'
export { mergeTypes } from './model/mergeTypes'
