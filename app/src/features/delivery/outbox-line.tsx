import { SECOND_MS } from '@tidecall/core/time';
import { clsx } from 'clsx';
import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { TONES } from '../../components/tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import { getSenderId } from '../../models/session-state';
import { useDevice, useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { outboxNewsOf, type OutboxNews } from './outbox-news';

// On a good link all is sent within this, and the screen need not jump.
const QUICK_SEND_MS = 2 * SECOND_MS;
const ICONS: Partial<Record<OutboxNews['why'], IconName>> = {
  sending: 'cloud-upload',
  no_link: 'cloud-offline',
  signIn: 'person-circle',
  signalBack: 'person-circle',
};

/** Says, above every screen, what has not gone and why. */
export function OutboxLine() {
  const canSend = getSenderId(useSession()) !== null;
  const news = useStore(
    useEngine().outbox,
    useShallow((summary) => outboxNewsOf(summary, canSend)),
  );
  return news && <Line {...news} />;
}

function Line({ tone, what, number, why }: OutboxNews) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [place] = useSegments();
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => clock.after(QUICK_SEND_MS, () => setHasLasted(true)), [clock]);

  const { fill, colour, icon } = TONES[tone];
  const subject =
    what === 'unsaved'
      ? t('outbox.unsaved')
      : t(`outbox.${what}.${number === 1 ? 'one' : 'many'}`, { number });
  const message = `${subject} · ${t(`outbox.why.${why}`)}`;
  useAnnouncement(why === 'sending' ? undefined : message);
  if (why === 'sending' && !hasLasted) return null;

  const row = clsx('flex-row items-center gap-2 px-4 py-1.5', fill);
  const words = (
    <>
      <Icon name={ICONS[why] ?? icon} size={18} colour={colour} />
      {/* Like the bars, it keeps its size, so that large text never crowds out "Call now". */}
      <Text
        colour={colour}
        allowFontScaling={false}
        className="flex-1 text-[14px] font-bold leading-[18px]"
      >
        {message}
      </Text>
    </>
  );
  // A stray tap must not take anyone out of a report or a sign-in.
  const leadsOn = place !== 'report' && place !== '(auth)';
  const needsSignIn = why === 'signIn' || why === 'signalBack';
  return (
    <View role="status">
      {leadsOn ? (
        <Pressable
          role="link"
          className={clsx(row, 'min-h-12 active:opacity-70')}
          onPress={() => router.navigate(needsSignIn ? '/sign-in' : '/my-reports')}
        >
          {words}
          <Icon name="chevron-forward" size={18} colour={colour} />
        </Pressable>
      ) : (
        <View className={row}>{words}</View>
      )}
    </View>
  );
}
