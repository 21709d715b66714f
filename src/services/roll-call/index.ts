export { reportAsHtml, reportAsText, type Report } from './report';
export { createRollCalls } from './roll-calls';
export { isRefusal } from './sender';
export { isKnownAs, unsentRollCalls, withSteps } from './steps';
