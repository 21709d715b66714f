export type { Area, Audience, RouteEntry } from './area';
export type { RouteName, ScreenProps } from './params';
