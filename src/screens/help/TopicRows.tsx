import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card, IconRow } from '../../components/cards';
import { Icon } from '../../components/text';
import { useColors } from '../../hooks/theme';
import type { FoundTopic, TopicId } from '../../i18n/guides';
import { radius, space } from '../../themes';
import { signposts } from './signposts';

interface TopicRowsProps {
  topics: FoundTopic[];
  selected?: TopicId;
  onOpen: (id: TopicId) => void;
}

export function TopicRows({ topics, selected, onOpen }: TopicRowsProps) {
  const highlight = { backgroundColor: useColors().selected };
  return (
    <Card style={styles.card}>
      {topics.map(({ id, title, excerpt }) => (
        <View key={id} style={[styles.row, id === selected && highlight]}>
          <IconRow
            icon={signposts[id].icon}
            label={title}
            detail={excerpt}
            color={id === selected ? 'success' : undefined}
            right={<Icon icon={ChevronRight} color="muted" />}
            onPress={() => onOpen(id)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm, paddingHorizontal: space.sm },
  row: { borderRadius: radius.card },
});
