import type { ReactNode } from 'react';
import { FullScreen } from '../../components/full-screen';
import { SeaMap, type SeaMapProps } from './sea-map';

interface Props extends Pick<SeaMapProps, 'pin' | 'track' | 'onPlace'> {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

export function FullScreenMap({ pin, track, onPlace, ...page }: Props) {
  return (
    <FullScreen {...page}>
      <SeaMap pin={pin} track={track} onPlace={onPlace} />
    </FullScreen>
  );
}
