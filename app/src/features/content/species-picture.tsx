import type { Species } from '@tidecall/core/content/schemas';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeciesPlate } from '../../art/species-plate';
import { photographOf } from './photographs';

// A plate is drawn right up to its frame.
const PLATE_SHARE = 0.92;

interface Props {
  species: Species;
  /** For screen readers. Leave it out where the name stands beside the picture. */
  label?: string;
  className?: string;
}

/** As wide as its place or its class makes it, and half as tall. */
export function SpeciesPicture({ species, label, className }: Props) {
  const [width, setWidth] = useState(0);
  const photograph = photographOf(species);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className={clsx('aspect-[2/1] overflow-hidden rounded-2xl bg-plate', className)}
    >
      {photograph ? (
        <Image source={photograph.source} alt={label ?? ''} style={StyleSheet.absoluteFill} />
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <SpeciesPlate
            speciesId={species.id}
            group={species.group}
            width={width * PLATE_SHARE}
            label={label}
          />
        </View>
      )}
    </View>
  );
}
