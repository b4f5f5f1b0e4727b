export { createPhoneDevice } from './createPhoneDevice'
