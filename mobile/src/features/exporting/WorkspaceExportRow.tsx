export function WorkspaceExportRow(): null {
  return null;
}
