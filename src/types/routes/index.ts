export type { Area, Audience, RouteEntry } from './area';
export type { RouteName, RouteParams, ScreenProps } from './params';
