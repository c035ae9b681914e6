import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/icon';
import { useDraft } from '../../../features/draft/use-draft';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { PickerField } from './picker-field';
import { TimeSheet } from './time-sheet';

export function TimeField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const seen = useTimeWords()(useDraft().form.observedAt);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('details.when.label')}
        error={error}
        value={seen}
        picture={<Icon name="time-outline" />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TimeSheet seen={seen} onClose={() => setOpen(false)} />}
    </>
  );
}
