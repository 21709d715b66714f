export { keepFresh } from './keep-fresh';
export { createServices, type Services } from './services';
