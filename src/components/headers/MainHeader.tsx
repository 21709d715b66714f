import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/dates';
import { useIsWide, usePlacement } from '../../hooks/layout';
import { useDevice } from '../../hooks/services';
import { useUser } from '../../hooks/session';
import { useColors } from '../../hooks/theme';
import { useNow } from '../../hooks/time';
import { mostTextScale, radius, space } from '../../themes';
import { dotted } from '../../utils/dotted';
import { initials } from '../../utils/initials';
import { Touchable } from '../buttons';
import type { Choice } from '../choices';
import { Avatar } from '../identity';
import { ChoiceSheet } from '../inputs';
import { RollCallButton } from '../roll-call';
import { Icon, Text } from '../text';
import { BackButton } from './BackButton';
import { ConnectionPill } from './ConnectionPill';

interface MainHeaderProps<Value> {
  title: string;
  /** The place's zone, whose time is then shown beside the date. */
  timezone?: string;
  /** Makes the title a location picker, when there is more than one choice. */
  picker?: {
    choices: readonly Choice<Value>[];
    value: Value;
    onChoose: (value: Value) => void;
  };
  right?: ReactNode;
}

export function MainHeader<Value>({
  title,
  timezone,
  picker,
  right,
}: MainHeaderProps<Value>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useDevice();
  const { isTopLevel } = usePlacement();
  const { full_name: name } = useUser();
  const colors = useColors();
  const dates = useDates();
  const isWide = useIsWide();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const canPick = !!picker && picker.choices.length > 1;

  const today = dotted(
    dates.day(now, timezone ?? locale.timezone()),
    timezone && dates.time(now, timezone),
  );

  const words = (
    <>
      <View style={styles.title}>
        <Text
          variant={isWide ? 'name' : 'title'}
          weight={isWide ? 'medium' : 'bold'}
          heading={1}
          numberOfLines={3}
          maxFontSizeMultiplier={mostTextScale.header}
        >
          {title}
        </Text>
        {canPick && <Icon icon={ChevronDown} size={18} />}
      </View>
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={mostTextScale.header}
      >
        {today}
      </Text>
    </>
  );

  return (
    <View
      style={[
        styles.header,
        isWide ? styles.wide : [styles.ruled, { borderColor: colors.border }],
      ]}
    >
      {!isTopLevel && <BackButton />}
      {isTopLevel && !isWide && (
        <Touchable
          label={t('common.account', { name: initials(name) })}
          corner={radius.pill}
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar name={name} size={44} />
        </Touchable>
      )}
      <View style={styles.words}>
        {canPick ? (
          <Touchable
            label={t('common.location.change', { title: `${title}, ${today}` })}
            onPress={() => setPicking(true)}
            style={styles.picker}
          >
            {words}
          </Touchable>
        ) : (
          words
        )}
      </View>
      <View style={styles.marks}>
        <RollCallButton />
        <ConnectionPill />
      </View>
      {right}
      {picker && (
        <ChoiceSheet
          {...picker}
          visible={picking}
          title={t('common.location.title')}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  ruled: {
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  wide: { paddingTop: 20, paddingBottom: space.xs },
  words: { flex: 1, alignItems: 'flex-start' },
  marks: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.sm },
  picker: { justifyContent: 'center', maxWidth: '100%' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
