import type { UpdateChange } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/choice-group';
import type { IconName } from '../../components/icon';
import { useResponseReason } from '../../features/delivery/use-response-reason';
import { listUpdateChoices, type UpdateChoice } from '../../models/form/update-form';
import { getCurrentRecord } from '../../models/report/current-record';
import type { LocalReport } from '../../models/report/stored-report';
import { listAcceptedUpdates } from '../../models/report/updates';

const ICONS: Record<UpdateChoice, IconName> = {
  no_change: 'pause-circle',
  weaker: 'trending-down',
  seems_dead: 'heart-dislike',
  swam_off: 'water',
  moved: 'navigate',
  lost_sight: 'eye-off',
  must_leave: 'walk',
  help_arrived: 'help-buoy',
};

interface Props {
  report: LocalReport;
  value: UpdateChange | null;
  error?: string;
  onChange: (change: UpdateChange) => void;
}

export function ChangeChoice({ report, ...field }: Props) {
  const { t } = useTranslation();
  const { status, setting } = getCurrentRecord(report) ?? report.form;
  const choices = listUpdateChoices({
    status,
    setting,
    needsResponse: useResponseReason(report) !== undefined,
    hasMoved: listAcceptedUpdates(report).some(({ change }) => change === 'moved'),
  });
  return (
    <ChoiceGroup
      twoColumns
      label={t('update.question')}
      choices={choices.map((value) => ({
        value,
        label: t(`reportView.change.${value}`),
        icon: ICONS[value],
      }))}
      {...field}
    />
  );
}
