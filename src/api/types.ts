import type { components } from "./schema";

export type Schemas = components["schemas"];
export type LangCode = Schemas["LangCode"];
export type Profile = Schemas["Profile"];
export type Utterance = Schemas["Utterance"];
