// Loaded into a server process with --import. See peak-memory.ts.
let peakMegabytes = 0;
setInterval(() => {
  const megabytes = Math.ceil(process.memoryUsage.rss() / 2 ** 20);
  if (megabytes <= peakMegabytes) return;
  peakMegabytes = megabytes;
  console.error(`peak MB ${peakMegabytes}`);
}, 10).unref();
