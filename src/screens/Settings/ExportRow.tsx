export function ExportRow() {
  return null
}
