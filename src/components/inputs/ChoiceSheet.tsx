import { matchesSearch } from '@anteroom/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ChoiceRow, type Choice } from '../choices';
import { EmptyState } from '../feedback';
import { Sheet } from '../sheets';
import { SearchBox } from './SearchBox';

const SEARCHABLE_FROM = 12;

interface ChoiceSheetProps<Value> {
  visible: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
  /** For choices that the server searches. Otherwise a long list searches itself. */
  search?: { text: string; onChangeText: (text: string) => void };
  /** Shown while there are no choices. */
  empty?: ReactElement;
}

export function ChoiceSheet<Value>({
  visible,
  title,
  choices,
  value,
  onChoose,
  onClose,
  search,
  empty,
}: ChoiceSheetProps<Value>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchable = !!search || choices.length >= SEARCHABLE_FROM;
  const shown = text
    ? choices.filter(choice => matchesSearch(text, choice.label, choice.detail))
    : choices;

  const close = () => {
    setText('');
    onClose();
  };
  const choose = (choice: Choice<Value>) => {
    close();
    onChoose(choice.value);
  };

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      scroll={false}
      tall={searchable}
    >
      {searchable && (
        <SearchBox
          autoFocus
          label={t('common.search')}
          value={search?.text ?? text}
          onChangeText={search?.onChangeText ?? setText}
          onSubmitEditing={() => text && shown[0] && choose(shown[0])}
        />
      )}
      <FlatList
        data={shown}
        extraData={value}
        initialNumToRender={SEARCHABLE_FROM}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          empty ?? (
            <EmptyState
              title={t('common.noMatches.title')}
              message={t('common.noMatches.message')}
            />
          )
        }
        renderItem={({ item }) => (
          <ChoiceRow
            label={item.label}
            detail={item.detail}
            selected={item.value === value}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}
