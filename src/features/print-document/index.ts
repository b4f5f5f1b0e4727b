export { factsOf, type DocumentItem, type PrintedDocument } from './model/document'
export { DocumentPage } from './ui/DocumentPage'
