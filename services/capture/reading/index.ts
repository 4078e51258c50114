/** What every platform handler reads with. Nothing here knows a particular site. */
export * from "./addresses";
export * from "./answers";
export * from "./articles";
export * from "./embeddedJson";
export * from "./fields";
export * from "./interactions";
export * from "./markup";
export * from "./media";
export * from "./numbers";
export * from "./profiles";
export * from "./prose";
export * from "./reasons";
export * from "./requests";
export * from "./shortLinks";
