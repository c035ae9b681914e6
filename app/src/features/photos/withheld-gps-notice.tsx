import type { Coordinates } from '@tidecall/core/position/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { isRealPlace } from '../../models/position/pin';
import { showToast } from '../../stores/toast';
import type { PhotoList } from './photo-list';

export interface WithheldGps {
  fileName: string;
  read: () => Promise<Coordinates | null>;
}

interface Props {
  withheld: WithheldGps[];
  list: PhotoList;
}

/** Explains Android's prompt for the photo library, and offers it once for each photo that it could place. */
export function WithheldGpsNotice({ withheld, list }: Props) {
  const { t } = useTranslation();
  const [triedCount, setTriedCount] = useState(0);
  const untried = withheld
    .slice(triedCount)
    .filter(({ fileName }) => list.photos.some((photo) => photo.fileName === fileName));
  if (untried.length === 0) return null;

  async function readAll() {
    setTriedCount(withheld.length);
    for (const { fileName, read } of untried) {
      const position = await read().catch(() => null);
      if (!position || !isRealPlace(position))
        return showToast(t('photos.withheld.failed'), 'danger');
      const gps = { ...position, accuracyM: null };
      list.dispatch({ kind: 'photo_located', fileName, gps });
    }
    showToast(t('photos.withheld.found'));
  }

  return (
    <Notice icon="location" message={t('photos.withheld.why')}>
      <Button
        variant="secondary"
        label={t('photos.withheld.read')}
        onPress={() => void readAll()}
      />
    </Notice>
  );
}
