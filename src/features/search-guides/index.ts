export { usePassageIndexing, usePassageSearch } from './model/hooks'
export { useSearchedSymptom } from './model/useSearchedSymptom'
export { SymptomOffer } from './ui/SymptomOffer'
