export type SettingsRoutes = Record<
  | "Index"
  | "Appearance"
  | "ReaderDefaults"
  | "Storage"
  | "Import"
  | "Export"
  | "Restore"
  | "Privacy",
  undefined
>;
