import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Field, type FieldProps } from '../../components/field';
import type { PhotoList } from './photo-list';
import { PhotoRow } from './photo-row';
import { AddTile } from './photo-tile';

interface Props extends Omit<FieldProps, 'hint'> {
  list: PhotoList;
  onAdd: () => void;
}

const ESTIMATE_FLAGS = ['locationEstimated', 'timeEstimated'] as const;

/** A form's photos, with a hint that names those whose stamp holds an estimate. */
export function PhotoField({ list, onAdd, ...field }: Props) {
  const { t } = useTranslation();
  const { photos } = list;
  const hints = ESTIMATE_FLAGS.flatMap((flag) => {
    const numbers = photos.flatMap((photo, index) => (photo[flag] ? index + 1 : []));
    return numbers.length > 0 ? t(`photos.${flag}`, { numbers: numbers.join(', ') }) : [];
  });
  return (
    <Field {...field} hint={hints.join('\n') || undefined}>
      {photos.length === 0 ? (
        <Button label={t('photos.add')} icon="camera" variant="secondary" onPress={onAdd} />
      ) : (
        <PhotoRow list={list}>{photos.length < MAX_PHOTOS && <AddTile onPress={onAdd} />}</PhotoRow>
      )}
    </Field>
  );
}
