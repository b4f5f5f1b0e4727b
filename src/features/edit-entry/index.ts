export { DeleteEntryButton } from './ui/DeleteEntryButton'
export { EntryFields } from './ui/EntryFields'
export { SuggestingField } from './ui/SuggestingField'
