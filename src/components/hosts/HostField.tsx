import type { Host } from '@anteroom/contract';
import { useEffect, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useEndpoint } from '../../hooks/api';
import { useDates } from '../../hooks/dates';
import { useReveal } from '../../hooks/layout';
import { useDebounced } from '../../hooks/time';
import { errorText } from '../../services/api';
import { space } from '../../themes';
import { dotted } from '../../utils/dotted';
import { Card, StatusTag } from '../cards';
import { ChoiceRow } from '../choices';
import { Notice } from '../feedback';
import { SearchBox, type FieldWords } from '../inputs';
import { Text } from '../text';

const MOST_SHOWN = 5;
const NO_ROW = -1;
const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowUp: -1,
};

export type ChosenHost = Pick<Host, 'id' | 'full_name'>;

interface HostFieldProps extends FieldWords {
  /** Whose staff come first. */
  locationId?: string;
  value: ChosenHost | null;
  onChange: (host: ChosenHost | null) => void;
  /** Ids of people who may not be chosen. */
  except?: string[];
  autoFocus?: boolean;
  enterKeyHint?: 'next' | 'done';
  /** Enter, once a host is chosen. */
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

export function HostField({
  locationId,
  value,
  onChange,
  except = [],
  onSubmitEditing,
  ...input
}: HostFieldProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const reveal = useReveal();
  const frame = useRef<View>(null);
  const [text, setText] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  const [row, setRow] = useState(NO_ROW);
  const [wantsRow, setWantsRow] = useState(false);
  const typedQuery = useDebounced(text.trim(), 120);
  // A host who came with an earlier visit or a draft may be away by now.
  const q = value?.full_name ?? typedQuery;
  // The list outlasts the focus, or Tab and a tap could not reach it.
  const isOpen = wasFocused && !value;
  const search = useEndpoint(
    'findHosts',
    { query: { location_id: locationId, q } },
    { enabled: isOpen || !!value, keepPrevious: true, live: false },
  );
  const hosts =
    search.data?.items.filter(host => !except.includes(host.id)) ?? [];
  const isCurrent =
    q === text.trim() && !search.isPlaceholderData && !search.isPending;

  const shown = hosts.slice(0, MOST_SHOWN);
  const highlighted = shown[row];

  // A quick typist's Enter arrives before the hosts that it means.
  useEffect(() => {
    if (wantsRow && isCurrent) {
      setWantsRow(false);
      onChange(highlighted ?? null);
    }
  }, [highlighted, isCurrent, onChange, wantsRow]);

  const awayWords = ({ away_until }: Host) =>
    away_until &&
    t('desk.hosts.awayUntil', { date: dates.calendarDate(away_until) });
  const chosen = hosts.find(host => host.id === value?.id);
  const cover =
    chosen?.cover && !except.includes(chosen.cover.id)
      ? chosen.cover
      : undefined;
  const noneFound = search.error
    ? errorText(search.error)
    : t(isCurrent ? 'desk.hosts.none' : 'common.loading');

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <SearchBox
        hideLabel={false}
        placeholder={t('desk.hosts.search')}
        blurOnSubmit={false}
        {...input}
        value={value?.full_name ?? text}
        onFocus={() => {
          setHasFocus(true);
          setWasFocused(true);
        }}
        onBlur={() => setHasFocus(false)}
        onChangeText={typed => {
          setText(typed);
          setWasFocused(true);
          setRow(typed.trim() ? 0 : NO_ROW);
          setWantsRow(false);
          onChange(null);
        }}
        onKeyPress={event => {
          const step = ARROW_STEPS[event.nativeEvent.key];
          if (isOpen && step) {
            event.preventDefault();
            if (shown[row + step]) setRow(row + step);
          }
        }}
        onSubmitEditing={
          value ? onSubmitEditing : () => setWantsRow(row !== NO_ROW)
        }
      />
      {isOpen && (
        <Card
          style={styles.results}
          onLayout={() => hasFocus && reveal?.(frame.current)}
        >
          {shown.map(host => (
            <ChoiceRow
              key={host.id}
              label={host.full_name}
              highlighted={hasFocus && host === highlighted}
              detail={dotted(host.email, awayWords(host))}
              right={
                !!host.away_until && (
                  <StatusTag tone="warning" label={t('desk.hosts.away')} />
                )
              }
              onPress={() => onChange(host)}
            />
          ))}
          {hosts.length === 0 && (
            <Text color="muted" style={styles.remark}>
              {noneFound}
            </Text>
          )}
          {hosts.length > MOST_SHOWN && (
            <Text variant="caption" color="muted" style={styles.remark}>
              {t('desk.hosts.more')}
            </Text>
          )}
        </Card>
      )}
      <Notice
        tone="warning"
        message={chosen && awayWords(chosen)}
        action={
          cover && {
            label: t('desk.hosts.useCover', { name: cover.full_name }),
            onPress: () => onChange(cover),
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  results: { gap: 0, padding: space.xs },
  remark: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
