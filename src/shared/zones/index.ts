export { instantIn, offsetIn, placeOfZone, wallClockIn } from './zones'
