export { Avatar } from './Avatar';
export { Logo } from './Logo';
export { Portrait } from './Portrait';
