import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';

const MAX_LISTED_CODES = 5;

/** Names the reports that only a newer app can show. It renders nothing if there are none. */
export function UnreadableNotice({ reports = [] }: { reports?: { refCode: string }[] }) {
  const { t } = useTranslation();
  if (reports.length === 0) return null;
  const codes = reports.slice(0, MAX_LISTED_CODES).map(({ refCode }) => refCode);
  if (reports.length > MAX_LISTED_CODES) codes.push('…');
  return (
    <Notice
      tone="warning"
      icon="cloud-download"
      title={t('review.unreadable.title', { number: reports.length })}
      message={t('review.unreadable.message', { codes: codes.join(', ') })}
    />
  );
}
