export const MANIFEST_PATH = "tuckaway.json";
