import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';

/** On the server, `queued` means that the record is in and its photos are not. */
const LOOKS = {
  draft: { tone: 'neutral', icon: 'create' },
  refused: { tone: 'danger', icon: 'alert-circle' },
  needs_sign_in: { tone: 'warning', icon: 'log-in' },
  not_sent: { tone: 'warning', icon: 'cloud-offline' },
  not_confirmed: { tone: 'warning', icon: 'time' },
  queued: { tone: 'info', icon: 'cloud-upload' },
  photos_lost: { tone: 'warning', icon: 'warning' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  acknowledged: { tone: 'success', icon: 'checkmark-circle' },
  responded: { tone: 'success', icon: 'boat' },
  closed: { tone: 'neutral', icon: 'archive' },
} as const;
export type Standing = keyof typeof LOOKS;

export function StateBadge({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  return <Badge label={t(`reportView.state.${standing}`)} {...LOOKS[standing]} />;
}
