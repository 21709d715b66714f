import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform } from 'react-native';

// FlashList lays its rows out again when a scroll bar takes width. In Firefox a list that
// nearly fits then gains and loses the bar without end, and React gives up on the screen.
const STEADY_WIDTH = Platform.select({
  web: { style: { scrollbarGutter: 'stable' } },
});

type LongListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** The app's FlashList. */
export function LongList<Item>(props: LongListProps<Item>) {
  return <FlashList overrideProps={STEADY_WIDTH} {...props} />;
}
