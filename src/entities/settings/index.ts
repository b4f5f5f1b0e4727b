export { settings } from './model/settings'
export { Disclaimer } from './ui/Disclaimer'
