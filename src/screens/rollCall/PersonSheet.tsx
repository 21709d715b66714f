import type { ListedPerson } from '@anteroom/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconRow } from '../../components/cards';
import { Sheet } from '../../components/sheets';
import { Text } from '../../components/text';
import { dotted } from '../../utils/dotted';
import { ignore } from '../../utils/ignore';
import { useRollCallWords } from './useRollCallWords';

interface PersonSheetProps {
  person: ListedPerson;
  timezone: string;
  onClose: () => void;
}

export function PersonSheet({ person, timezone, onClose }: PersonSheetProps) {
  const { t } = useTranslation();
  const words = useRollCallWords();
  const marking =
    words.marking(person, timezone) ?? t('rollCall.person.missing');

  // The number is shown too, for a device that can't dial.
  const call = (label: string, phone: string | null) =>
    phone && (
      <IconRow
        icon={Phone}
        label={label}
        detail={phone}
        onPress={() => Linking.openURL(`tel:${phone}`).catch(ignore)}
      />
    );

  return (
    <Sheet visible title={words.name(person)} onClose={onClose}>
      <Text color="muted">{words.details(person)}</Text>
      <Text weight="medium">{dotted(marking, words.hostSays(person))}</Text>
      {call(t('rollCall.person.call'), person.phone)}
      {call(t('rollCall.person.callHost'), person.host_phone)}
    </Sheet>
  );
}
