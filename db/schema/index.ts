export * from "./drafts";
export * from "./feeds";
export * from "./imports";
export * from "./items";
export * from "./jobs";
export * from "./settings";
export * from "./sync";
