export { ActionTiles } from './ActionTiles';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { IconButton } from './IconButton';
export { LinkButton } from './LinkButton';
export { Touchable } from './Touchable';
