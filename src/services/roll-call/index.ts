export { reportAsHtml, reportAsText, type Report } from './report';
export { createRollCalls } from './roll-calls';
export { isKnownAs, unsentRollCalls, withSteps } from './steps';
