export { CancelButton } from './CancelButton';
export { ExpectedCard } from './ExpectedCard';
export { InviteAgainButton } from './InviteAgainButton';
export { RescheduleSheet } from './RescheduleSheet';
export { UpcomingCard } from './UpcomingCard';
export { useInviteWords } from './useInviteWords';
export { WindowFields } from './WindowFields';
