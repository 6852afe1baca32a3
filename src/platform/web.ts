export type Web = object;
