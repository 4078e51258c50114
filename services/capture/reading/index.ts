/** What every platform handler reads with. Nothing here knows a particular site. */
export * from "./addresses";
export * from "./embeddedJson";
export * from "./fields";
export * from "./interactions";
export * from "./markup";
export * from "./media";
export * from "./numbers";
export * from "./prose";
export * from "./reasons";
export * from "./requests";
