import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../art/brand-mark';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** Shows a back button in place of the brand mark. */
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className={clsx('min-h-14 flex-row items-center pr-2', !onBack && 'gap-2.5 pl-4')}>
      {onBack ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      ) : (
        <BrandMark size={34} />
      )}
      {/* Like the platforms' own bars, the title keeps its size, which leaves large text room to scroll. */}
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        allowFontScaling={false}
        className={clsx(
          'flex-1',
          onBack ? 'text-[22px] leading-[28px]' : 'text-[26px] leading-[32px]',
        )}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
