/** Where the user chose to sync. */
export type SyncPlace = { type: "iCloud" } | { type: "folder"; bookmark: string; name: string };
