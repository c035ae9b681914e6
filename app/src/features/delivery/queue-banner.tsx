import { SECOND_MS } from '@tidecall/core/time';
import { clsx } from 'clsx';
import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { TONES } from '../../components/tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import { getSenderId } from '../../models/session-state';
import { useDevice } from '../../providers/services';
import { useQueueSummary } from '../../queries/queue';
import { useSession } from '../../queries/session';
import { getQueueMessage, type QueueMessage } from './queue-message';

// On a good link all is sent within this, and the screen need not jump.
const QUICK_SEND_MS = 2 * SECOND_MS;
const ICONS: Partial<Record<QueueMessage['reason'], IconName>> = {
  sending: 'cloud-upload',
  no_link: 'cloud-offline',
  signIn: 'person-circle',
  signalBack: 'person-circle',
  ownerSignIn: 'person-circle',
};
const LINK_PATHS: Partial<Record<QueueMessage['reason'], '/sign-in' | '/profile'>> = {
  signIn: '/sign-in',
  signalBack: '/sign-in',
  ownerSignIn: '/profile',
};

/** Says, above every screen, what has not gone and why. */
export function QueueBanner() {
  const canSend = getSenderId(useSession()) !== null;
  const message = useQueueSummary(useShallow((summary) => getQueueMessage(summary, canSend)));
  return message && <Banner {...message} />;
}

function Banner({ tone, subject, count, reason }: QueueMessage) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [segment] = useSegments();
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => clock.after(QUICK_SEND_MS, () => setHasLasted(true)), [clock]);

  const { fill, colour, icon } = TONES[tone];
  const subjectText =
    subject === 'unsaved'
      ? t('outbox.unsaved')
      : t(`outbox.${subject}.${count === 1 ? 'one' : 'many'}`, { number: count });
  const message = `${subjectText} · ${t(`outbox.why.${reason}`)}`;
  useAnnouncement(reason === 'sending' ? undefined : message);
  if (reason === 'sending' && !hasLasted) return null;

  const row = clsx('flex-row items-center gap-2 px-4 py-1.5', fill);
  const content = (
    <>
      <Icon name={ICONS[reason] ?? icon} size={18} colour={colour} />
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
  const isLink = segment !== 'report' && segment !== '(auth)';
  return (
    <View role="status">
      {isLink ? (
        <Pressable
          role="link"
          className={clsx(row, 'min-h-12 active:opacity-70')}
          onPress={() => router.navigate(LINK_PATHS[reason] ?? '/my-reports')}
        >
          {content}
          <Icon name="chevron-forward" size={18} colour={colour} />
        </Pressable>
      ) : (
        <View className={row}>{content}</View>
      )}
    </View>
  );
}
