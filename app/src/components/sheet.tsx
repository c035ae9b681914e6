import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { ModalWindow } from './modal-window';
import { Heading } from './text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays under the thumb while the rest scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. It fades in, which suits reduced motion too. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow transparent title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + 16 }}
          onPress={onClose}
        />
        <View
          className="shrink rounded-t-3xl border-t border-line bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center pl-4 pr-1 pt-2">
            {/* Fixed size, as in ScreenHeader: the title is outside the scrolling area. */}
            <Heading allowFontScaling={false} className="min-w-0 flex-1 text-[22px] leading-[28px]">
              {title}
            </Heading>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="gap-4 px-4 pb-4 pt-1"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pb-4 pt-1">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}
