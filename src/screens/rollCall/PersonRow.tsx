import type { ListedPerson } from '@anteroom/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons';
import { StatusCard } from '../../components/cards';
import { Icon, Text } from '../../components/text';
import { useColors } from '../../hooks/theme';
import { radius, sizes, space } from '../../themes';
import { useRollCallWords } from './useRollCallWords';

interface PersonRowProps {
  person: ListedPerson;
  onOpen: () => void;
  /** Absent in a report. */
  onMark?: () => void;
}

export function PersonRow({ person, onOpen, onMark }: PersonRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const words = useRollCallWords();
  const name = words.name(person);
  const isSafe = !!person.safe_at;
  const tone = isSafe ? 'success' : 'danger';

  return (
    <StatusCard
      tone={tone}
      title={name}
      subtitle={words.details(person)}
      tags={
        onMark
          ? []
          : [
              {
                tone,
                label: t(
                  isSafe ? 'rollCall.list.safe' : 'rollCall.person.missing',
                ),
              },
            ]
      }
      onPress={onOpen}
      trailing={
        onMark && (
          <Touchable
            role="checkbox"
            aria-checked={isSafe}
            label={t('rollCall.person.markSafe', { name })}
            corner={radius.pill}
            onPress={onMark}
            style={[
              styles.tick,
              isSafe
                ? {
                    borderColor: colors.primary,
                    backgroundColor: colors.primary,
                  }
                : { borderColor: colors.outline },
            ]}
          >
            {isSafe && <Icon icon={Check} color="onPrimary" size={28} />}
          </Touchable>
        )
      }
    >
      {person.whereabouts && !isSafe && (
        <Text
          weight="medium"
          color={person.whereabouts === 'inside' ? 'danger' : 'warning'}
        >
          {words.hostSays(person)}
        </Text>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: space.sm,
    marginRight: space.md,
    borderWidth: 2,
  },
});
