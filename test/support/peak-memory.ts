/** Node arguments that make a child process print its peak RSS. Pass them before its entry file. */
export const PEAK_MEMORY_ARGUMENTS = ['--import', './test/support/print-peak-memory.mjs'];

/** Returns the last peak RSS that the process printed, so it also works after SIGKILL. */
export function getPeakMegabytes({ output }: { output: () => string }): number {
  return Number([...output().matchAll(/peak MB (\d+)\n/g)].at(-1)?.[1]);
}
