import { formatPhone } from '@tidecall/core/phone';
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  formatMapLink,
} from '@tidecall/core/position/format';
import { listAllPhotos } from '@tidecall/core/reports/current-report';
import { hongKongClock } from '@tidecall/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { Field } from '../../components/field';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { getCaseFacts } from '../../features/report-view/report-facts';
import { ReportPhoto } from '../../features/report-view/report-photo';
import { useReportWords } from '../../features/report-view/use-report-words';
import {
  findLatestCaseUpdate,
  getCasePosition,
  type AnimalCase,
} from '../../models/review/animal-case';
import { useSharePhoto, useShareText } from '../../queries/review';

/** It omits free text, which can hold contact details, and dates in full, as it may be read later. */
function useSummaryText(animalCase: AnimalCase, includesPhone: boolean) {
  const { t } = useTranslation();
  const facts = getCaseFacts(animalCase);
  const { status, animal, place } = useReportWords()(facts);
  const position = getCasePosition(animalCase);
  const { date, time } = hongKongClock(position.observedAt);
  const change = findLatestCaseUpdate(animalCase)?.change;
  const formatLine = (label: string, value: string) => t('reportView.labelled', { label, value });
  return [
    formatLine(status, animal),
    change && formatLine(t('review.latestUpdate'), t(`reportView.change.${change}`)),
    position.locationEstimated ? `${place} (${t('position.estimated')})` : place,
    formatDegreesMinutes(position),
    formatDecimalDegrees(position),
    formatLine(t('reportView.seen'), `${date} ${time.slice(0, 'HH:MM'.length)}`),
    formatLine(t('reportView.refCode'), facts.refCode),
    includesPhone && formatLine(t('review.share.reporter'), formatPhone(facts.contactPhone)),
    formatMapLink(position),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShareSheet({
  animalCase,
  onClose,
}: {
  animalCase: AnimalCase;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [includesPhone, setIncludesPhone] = useState(false);
  const summaryText = useSummaryText(animalCase, includesPhone);
  const shareText = useShareText();
  const sharePhoto = useSharePhoto(animalCase.report);
  const photos = listAllPhotos(animalCase.report).filter(({ stored }) => stored !== 'none');

  const footer = (
    <>
      {shareText.isError && <Notice tone="danger" message={t('errors.unknown')} />}
      <Button
        icon="share-outline"
        label={t('review.share.text')}
        busy={sharePhoto.isPending}
        onPress={() => shareText.mutate(summaryText)}
      />
    </>
  );
  return (
    <Sheet title={t('review.share.title')} onClose={onClose} footer={footer}>
      <View className="rounded-2xl bg-sunken p-3">
        <Text selectable variant="small">
          {summaryText}
        </Text>
      </View>
      {getCaseFacts(animalCase).contactPhone !== '' && (
        <Chip
          role="checkbox"
          icon={includesPhone ? 'checkbox' : 'square-outline'}
          label={t('review.share.includePhone')}
          selected={includesPhone}
          onPress={() => setIncludesPhone(!includesPhone)}
        />
      )}
      {photos.length > 0 && (
        <Field
          label={t('review.share.photos')}
          error={sharePhoto.isError ? t('review.export.failed') : undefined}
        >
          <View className="flex-row flex-wrap gap-2">
            {photos.map((photo, index) => (
              <ReportPhoto
                key={photo.id}
                photo={photo}
                label={t('review.share.photo', { number: index + 1 })}
                onOpen={() => {
                  if (!sharePhoto.isPending)
                    sharePhoto.mutate({ photoId: photo.id, photoNumber: index + 1 });
                }}
              />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}
