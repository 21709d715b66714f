export { AwayRow } from './AwayRow';
export { BackgroundRows } from './BackgroundRows';
export { BannerStack } from './BannerStack';
export { DockedBanners } from './DockedBanners';
export { useWhileInView } from './useWhileInView';
