import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useKeyboardShown } from '../../hooks/use-keyboard-shown';

const ICONS = {
  index: 'megaphone',
  guide: 'book',
  safety: 'help-buoy',
  'my-reports': 'documents',
  review: 'file-tray-full',
  profile: 'person',
} as const;
export type TabName = keyof typeof ICONS;
export type BadgeCounts = Partial<Record<TabName, number>>;

interface TabProps {
  name: TabName;
  selected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function Tab({ name, selected, badgeCount, onPress }: TabProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const colour = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={badgeCount > 0 ? t('tabs.withNews', { tab: label, number: badgeCount }) : label}
      onPress={onPress}
      className="min-w-12 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'h-8.5 w-8.5 items-center justify-center rounded-full',
          selected ? 'bg-accent-tint' : 'bg-card',
        )}
      >
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={21} colour={colour} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-5 min-w-5 items-center rounded-full bg-alarm px-1">
            <Text
              colour="on-alarm"
              allowFontScaling={false}
              numberOfLines={1}
              className="text-[12px] font-bold leading-[20px]"
            >
              {badgeCount > 9 ? '9+' : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        colour={colour}
        allowFontScaling={false}
        className="text-[12px] font-bold leading-[16px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface Props {
  tabs: TabName[];
  current: string | undefined;
  badgeCounts: BadgeCounts;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ tabs, current, badgeCounts, onSelect }: Props) {
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardShown()) return null;
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <View role="tablist" className={clsx('flex-row px-1', bottom > 0 ? 'h-16' : 'h-19')}>
        {tabs.map((name) => (
          <Tab
            key={name}
            name={name}
            selected={name === current}
            badgeCount={badgeCounts[name] ?? 0}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
