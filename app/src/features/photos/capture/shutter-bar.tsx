import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { Text } from '../../../components/text';
import { usePalette } from '../../../hooks/use-palette';

export interface OnwardButton {
  label: string;
  variant: 'primary' | 'secondary';
  busy?: boolean;
  onPress: () => void;
}

function SideButton({
  icon,
  label,
  variant,
  busy,
  ...props
}: OnwardButton & PressableProps & { icon: IconName }) {
  const palette = usePalette();
  const colour = variant === 'primary' ? 'on-accent' : 'accent';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy}
      className={clsx(
        'min-h-17 flex-1 items-center justify-center gap-0.5 rounded-2xl border p-1 active:opacity-70',
        variant === 'primary' ? 'border-accent bg-accent' : 'border-edge bg-card',
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} className="h-6" />
      ) : (
        <Icon name={icon} size={24} colour={colour} />
      )}
      {/* Like a tab bar's, these labels keep their size, so that the shutter stays in the middle. */}
      <Text
        variant="strong"
        colour={colour}
        allowFontScaling={false}
        className="text-[17px] leading-[22px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface Props {
  canShoot: boolean;
  canPick: boolean;
  onShoot: () => void;
  onPick: () => void;
  onward: OnwardButton;
}

export function ShutterBar({ canShoot, canPick, onShoot, onPick, onward }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <SideButton
        icon="images"
        variant="secondary"
        label={t('capture.library')}
        aria-label={t('capture.pick')}
        disabled={!canPick}
        onPress={onPick}
      />
      <Pressable
        role="button"
        aria-label={t('capture.take')}
        disabled={!canShoot}
        className={clsx(
          'h-21 w-21 rounded-full border-[3px] border-accent p-1 active:opacity-60',
          !canShoot && 'opacity-40',
        )}
        onPress={onShoot}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-accent">
          <Icon name="camera" size={32} colour="on-accent" />
        </View>
      </Pressable>
      <SideButton icon="arrow-forward" {...onward} />
    </View>
  );
}
