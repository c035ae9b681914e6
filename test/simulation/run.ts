import { createFakeBackend } from './backend';
import { simulate } from './simulate';

const [runs = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![runs, firstSeed].every(Number.isSafeInteger) || runs < 1) {
  console.error('Usage: npm run simulate -- [runs] [first seed]');
  process.exit(1);
}

const totals: Record<string, number> = { runs, failures: 0 };
for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
  const counts = await simulate(seed, createFakeBackend()).catch((error: Error) => {
    console.error(runs === 1 ? error : error.message.split('\n')[0]);
    process.exitCode = 1;
    return { failures: 1 };
  });
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
}
console.table(totals);
