export { Card } from './Card';
export { DetailRows } from './DetailRows';
export { IconRow } from './IconRow';
export { StatusCard, type StatusCardProps } from './StatusCard';
export { StatusTag, type Tag } from './StatusTag';
export { LinkGroup } from './LinkGroup';
