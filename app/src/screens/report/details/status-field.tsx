import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { isIncident, type Status } from '@tidecall/core/reports/vocabulary';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { StatusDrawing } from '../../../art/status-drawing';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useDraft } from '../../../features/draft/use-draft';
import { useLanguage } from '../../../hooks/use-language';
import { withStatus } from '../../../models/form/form-changes';
import { StatusButtons } from '../status-buttons';
import { StatusFill } from '../status-fill';

export const openEmergencyPanel = () => router.navigate('/report/emergency?from=details');

export function StatusField() {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  const [isOpen, setOpen] = useState(false);
  const name = inLanguage(STATUS_NAMES[form.status], useLanguage());

  function change(status: Status) {
    setOpen(false);
    if (status === form.status) return;
    updateForm((held) => withStatus(held, status));
    if (isIncident(status)) openEmergencyPanel();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('details.changeStatus')}: ${name}`}
        onPress={() => setOpen(true)}
        className="min-h-14 flex-row items-center gap-3 overflow-hidden rounded-2xl px-3 py-2 active:opacity-70"
      >
        <StatusFill status={form.status} />
        <View>
          <StatusDrawing status={form.status} group={form.group} size={40} color="white" />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink text-white">
            {name}
          </Text>
          <Text variant="label" className="text-white underline">
            {t('details.change')}
          </Text>
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title={t('details.changeStatus')} onClose={() => setOpen(false)}>
          <StatusButtons current={form.status} onChoose={change} />
        </Sheet>
      )}
    </>
  );
}
