export { ReviewButtons } from './ReviewButtons';
export { ReviewMatches } from './ReviewMatches';
export { ReviewsNotice } from './ReviewsNotice';
