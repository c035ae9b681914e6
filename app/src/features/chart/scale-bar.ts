const LONGEST_BAR_DP = 80;

/** The longest bar that stands for 1, 2 or 5 times a power of ten metres. */
export function scaleBar(metresPerDp: number): { metres: number; width: number } {
  const most = metresPerDp * LONGEST_BAR_DP;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = ([5, 2].find((figure) => figure * power <= most) ?? 1) * power;
  return { metres, width: metres / metresPerDp };
}
