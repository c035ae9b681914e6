import { isIncident } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../../components/button';
import { goBack } from '../../../components/go-back';
import { Screen, ScreenScroll } from '../../../components/screen';
import { useDraft } from '../../../features/draft/use-draft';
import { useFormScroll } from '../../../hooks/use-form-scroll';
import { useLocalReport } from '../../../queries/own-reports';
import { SaveFailure } from '../save-failure';
import { EditNotices } from './edit-notices';
import { FormFields } from './form-fields';
import { openEmergencyPanel } from './status-field';
import { SubmitBar } from './submit-bar';
import { useSubmit } from './use-submit';

export function DetailsScreen() {
  const { t } = useTranslation();
  const { identity, form, stage } = useDraft();
  const report = useLocalReport(identity.id);
  const { scrollRef, contentRef, anchor, showFirstOf, showTop } = useFormScroll();
  const { problems, submit } = useSubmit({
    refusal: report?.refusal,
    onNotSaved: showTop,
    onProblems(found) {
      AccessibilityInfo.announceForAccessibility(t('errors.validation_failed'));
      showFirstOf(Object.keys(found));
    },
  });
  // EditNotices sit above the form, so rendering before they load would shift it under a tap.
  if (stage === 'submitted' && report === undefined) return null;

  const hotline = isIncident(form.status) && (
    <Button variant="quiet" icon="call" label={t('details.hotline')} onPress={openEmergencyPanel} />
  );

  return (
    <Screen
      title={t('details.title')}
      onBack={goBack}
      action={hotline}
      footer={
        <SubmitBar
          hasPin={form.pin !== null}
          onShowPin={() => showFirstOf(['pin'])}
          onSubmit={submit}
        />
      }
    >
      <ScreenScroll ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          <SaveFailure />
          {report && <EditNotices report={report} />}
          <FormFields problems={problems} anchor={anchor} onShowPin={() => showFirstOf(['pin'])} />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
