export { factsOf, type DocumentItem, type DocumentSection, type PrintedDocument } from './model/document'
export { DocumentPage } from './ui/DocumentPage'
