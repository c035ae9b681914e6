import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import type { ReportForm } from '../../models/form/report-form';
import { getPlaceQuestion } from '../../models/position/questions';
import { PositionReadout } from './position-readout';
import { SearchNotice } from './search-notice';

/** The position for the call script. One in doubt is still worth reading out, with the doubt. */
export function DraftPosition({ form }: { form: ReportForm }) {
  const { t } = useTranslation();
  if (form.pin) return <PositionReadout position={form.pin} estimated={form.pin.estimated} />;

  const question = getPlaceQuestion(form);
  if (!question) return <SearchNotice otherwise={t('position.nameAPlace')} />;
  return (
    <View className="gap-1">
      <PositionReadout position={question.pin} />
      <Text variant="label" colour="warning">
        {t(`position.doubt.${question.doubt}`)}
      </Text>
    </View>
  );
}
