import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../components/buttons';
import { Card, IconRow } from '../../../components/cards';
import { LongList } from '../../../components/lists';
import { Sheet } from '../../../components/sheets';
import { Icon, Text } from '../../../components/text';
import { wordProblem } from '../../../i18n';
import { space } from '../../../themes';
import { dotted } from '../../../utils/dotted';
import { GuestSheet } from './GuestSheet';
import { GUEST_DETAILS, type GuestValues } from './invite-values';
import type { GuestList, ListedGuest } from './useGuestList';

const SHOWN_AT_FIRST = 4;

interface GuestRosterProps {
  list: GuestList;
}

/** Who will be invited. Each can be corrected or removed. */
export function GuestRoster({ list }: GuestRosterProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const [edited, setEdited] = useState<GuestValues>();
  const { listed } = list;
  const title = t('groups.guests', { count: listed.length });

  function draw({ guest, problems }: ListedGuest, key?: number) {
    const faults = GUEST_DETAILS.map(detail => {
      const problem = problems?.[detail];
      return problem && wordProblem(problem, t(`invites.form.${detail}`));
    });
    return (
      <IconRow
        key={key}
        icon={problems ? CircleAlert : User}
        color={problems && 'danger'}
        label={guest.full_name || t('imports.row.noName')}
        detail={dotted(guest.email, guest.company, ...faults)}
        right={<Icon icon={Pencil} color="muted" size={16} />}
        onPress={() => setEdited(guest)}
      />
    );
  }

  const editor = edited && (
    <GuestSheet
      guest={edited}
      onChange={by => list.replace(edited, by)}
      onClose={() => setEdited(undefined)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="title">{title}</Text>
        {listed[0]?.problems && (
          <LinkButton
            label={t('groups.list.removeMarked')}
            onPress={list.removeMarked}
          />
        )}
      </View>
      {listed.slice(0, SHOWN_AT_FIRST).map(draw)}
      {listed.length > SHOWN_AT_FIRST && (
        <LinkButton
          label={t('groups.list.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll ? (
        <Sheet
          visible
          tall
          scroll={false}
          title={title}
          footer={
            <LinkButton
              color="danger"
              label={t('groups.list.removeAll')}
              onPress={list.removeAll}
            />
          }
          onClose={() => setShowsAll(false)}
        >
          <LongList data={listed} renderItem={({ item }) => draw(item)} />
          {editor}
        </Sheet>
      ) : (
        editor
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
