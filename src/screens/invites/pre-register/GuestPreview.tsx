import type { Guest, GuestList, GuestProblem } from '@anteroom/contract';
import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../components/buttons';
import { Card, IconRow } from '../../../components/cards';
import { Sheet } from '../../../components/sheets';
import { Text } from '../../../components/text';
import { wordProblem } from '../../../i18n';
import { space } from '../../../themes';
import { dotted } from '../../../utils/dotted';

const SHOWN_AT_FIRST = 3;

interface GuestPreviewProps {
  list: GuestList;
}

/** Who will be invited, after the lines that need mending. */
export function GuestPreview({
  list: { guests, problems, repeats },
}: GuestPreviewProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const rows = [...problems, ...guests];
  if (rows.length === 0) return null;

  const title = t('groups.guests', { count: guests.length });
  const draw = (row: Guest | GuestProblem, key?: number) =>
    'problem' in row ? (
      <IconRow
        key={key}
        icon={CircleAlert}
        color="danger"
        label={t('groups.list.line', {
          line: row.line,
          text: row.text.slice(0, 80),
        })}
        detail={wordProblem(row.problem)}
      />
    ) : (
      <IconRow
        key={key}
        icon={User}
        label={row.full_name}
        detail={dotted(row.email, row.company, row.phone)}
      />
    );

  return (
    <Card style={styles.card}>
      <Text variant="title">{title}</Text>
      {repeats > 0 && (
        <Text variant="caption" color="muted">
          {t('groups.list.repeats', { count: repeats })}
        </Text>
      )}
      {rows.slice(0, SHOWN_AT_FIRST).map(draw)}
      {rows.length > SHOWN_AT_FIRST && (
        <LinkButton
          label={t('groups.list.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Sheet
        tall
        scroll={false}
        visible={showsAll}
        title={title}
        onClose={() => setShowsAll(false)}
      >
        <FlashList data={rows} renderItem={({ item }) => draw(item)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
});
