import type { Visit } from '@anteroom/contract';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGap, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { useTextScale } from '../../../hooks/layout';
import { LogCard } from './LogCard';
import { LogHeadings } from './LogHeadings';
import { LogRow } from './LogRow';

const TABLE_FROM = 640;

interface LogListProps {
  /** What the visits answer. A new question starts from the top. */
  question: string;
  visits: Visit[];
  selectedId: string | undefined;
  empty: ReactElement;
  onOpen: (id: string) => void;
  onEndReached: () => void;
}

export function LogList({
  question,
  visits,
  selectedId,
  empty,
  onOpen,
  onEndReached,
}: LogListProps) {
  const textScale = useTextScale();
  const list = useRef<FlashListRef<Visit>>(null);
  const [width, setWidth] = useState(0);
  const [isAtTop, setIsAtTop] = useState(true);
  const isTable = width >= TABLE_FROM * textScale;
  const Row = isTable ? LogRow : LogCard;

  const renderRow = useCallback(
    ({ item }: { item: Visit }) => (
      <Row
        visit={item}
        selected={item.id === selectedId}
        onPress={() => onOpen(item.id)}
      />
    ),
    [Row, onOpen, selectedId],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {isTable && visits.length > 0 && <LogHeadings />}
      <LongList
        ref={list}
        data={visits}
        keyExtractor={visit => visit.id}
        renderItem={renderRow}
        ItemSeparatorComponent={isTable ? undefined : ListGap}
        ListEmptyComponent={empty}
        // At the top, arrivals come into view; further down they must not move what is being read.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) =>
          setIsAtTop(nativeEvent.contentOffset.y <= 0)
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
