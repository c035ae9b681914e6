import type { ReactNode } from 'react';
import { FullScreen } from '../../components/full-screen';
import { SeaMap, type SeaMapProps } from './sea-map';

interface Props extends Pick<SeaMapProps, 'pin' | 'tracks' | 'onPlace'> {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

export function FullScreenMap({ pin, tracks, onPlace, ...page }: Props) {
  return (
    <FullScreen {...page}>
      <SeaMap pin={pin} tracks={tracks} onPlace={onPlace} />
    </FullScreen>
  );
}
