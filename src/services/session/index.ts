export { createSession, type Session } from './session';
