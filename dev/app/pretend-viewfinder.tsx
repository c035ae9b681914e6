import type { ViewfinderProps } from '@tidecall/app/src/services/camera/camera';
import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

const SCENE = `data:image/svg+xml,${encodeURIComponent(`
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 400 400">
  <path fill="#cfe6f5" d="M0 0h400v140H0z"/>
  <path fill="#6f9488" d="M0 140l60-42 44 20 58-46 76 52 40-14 62 30z"/>
  <path fill="#3f8794" d="M0 140h400v260H0z"/>
  <path fill="#f0c3c8" d="M112 252q34-30 72-34 14-22 38-26-7 14 0 28 40 8 66 32z"/>
  <path fill="none" stroke="#e3f2f5" stroke-width="4" stroke-linecap="round"
    d="M96 253q13-7 26 0t26 0 26 0 26 0 26 0 26 0 26 0 26 0M40 186h44M300 176h52M60 320h70M250 300h80"/>
  <text x="200" y="44" font-family="sans-serif" font-size="14" text-anchor="middle">Preview: no camera found</text>
</svg>`)}`;

/** A drawn sea, for a laptop with no camera. */
export function PretendViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SCENE }));
  useEffect(onReady, [onReady]);
  return <Image source={{ uri: SCENE }} style={StyleSheet.absoluteFill} />;
}
