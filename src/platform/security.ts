export type Security = object;
