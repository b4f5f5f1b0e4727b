export { eraseAll } from './model/eraseAll'
