import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton icon={X} tone="plain" label={t('actions.clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
