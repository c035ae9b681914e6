import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';

/** The page of a report that can't be shown, or not yet. */
export function BlankReportPage({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Screen title={t('reportView.title')} onBack={goBack}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
