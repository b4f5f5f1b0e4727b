export { usePassageIndexing, usePassageSearch } from './model/hooks'
