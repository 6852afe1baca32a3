export type Viewers = object;
