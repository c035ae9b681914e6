import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextBox } from './text-field';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: Props) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <TextBox
        placeholder={props.label}
        returnKeyType="search"
        autoCorrect={false}
        className="px-12"
        {...props}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" colour="muted" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          colour="muted"
          label={t('common.clear')}
          className="absolute right-0"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
