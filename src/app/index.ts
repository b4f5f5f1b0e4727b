export { createApp } from './createApp'
