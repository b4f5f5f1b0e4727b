export { DamageNotice } from './ui/DamageNotice'
