import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons';
import { TextField, type TextFieldProps } from './TextField';

interface SearchBoxProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      icon={Search}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={200}
      right={
        props.value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
