import { open } from 'node:fs/promises';
import { REF_CODE_LENGTH } from '@tidecall/core/reports/ref-code';
import { reportFilterSchema, type ReportFilter } from '@tidecall/core/reports/request-schemas';
import { STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import { Command, Option } from 'commander';
import { writeReportsCsv } from '../export/write-csv';
import { OperatorError } from '../operator-error';
import type { WithContext } from './with-context';

/** "Live stranded、dead" becomes "Live_stranded,dead". A repeated option adds to the list. */
function tidyList(text: string, earlier?: string): string {
  const items = `${earlier ?? ''},${text}`.normalize('NFKC').split(/[,;、]/);
  return items.flatMap((item) => item.trim().replace(/[\s-]+/g, '_') || []).join();
}

/** "2027/1/7" and "2027年1月7日" become "2027-01-07". With the year last, a day is ambiguous. */
function tidyDay(typed: string): string {
  const text = typed.normalize('NFKC').trim();
  const parts = /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/.exec(text)?.slice(1);
  return parts?.map((part) => part.padStart(2, '0')).join('-') ?? text;
}

const A_DAY = 'a Hong Kong day with the year first, like 2027-01-31';
const FILTERS = [
  new Option('--state <states>', `one or more of ${STATES.join(', ')}`).argParser(tidyList),
  new Option('--status <statuses>', `one or more of ${STATUSES.join(', ')}`).argParser(tidyList),
  new Option('--from <first day seen>', A_DAY).argParser(tidyDay),
  new Option('--to <last day seen>', A_DAY).argParser(tidyDay),
  new Option('--ref-code <code>', `a reference code of ${REF_CODE_LENGTH} characters`),
];

function readFilter(options: unknown): ReportFilter {
  const { data, error } = reportFilterSchema.safeParse(options);
  if (error) {
    const fields = error.issues.map(({ path }) => path[0]);
    const wrong = FILTERS.filter((option) => fields.includes(option.attributeName()));
    throw new OperatorError(
      wrong.map(({ long, description }) => `${long} must be ${description}.`).join('\n'),
    );
  }
  if (data.from && data.to && data.from > data.to) throw new OperatorError('--from is after --to.');
  return data;
}

export function exportCommand(withContext: WithContext): Command {
  const command = new Command('export')
    .description('write reports as CSV in Darwin Core terms')
    .argument('[file]', 'where to write it; standard output if left out');
  for (const option of FILTERS) command.addOption(option);

  return command.action((path: string | undefined, options: unknown) => {
    const filter = readFilter(options);
    // The shell splits `--status dead, injured`, which would make "injured" the output file.
    if ([...STATES, ...STATUSES].some((keyword) => keyword === path?.toLowerCase())) {
      throw new OperatorError(`"${path}" was read as the file name. Write lists with no spaces.`);
    }
    return withContext(async ({ db }, print) => {
      if (path === undefined) return writeReportsCsv(db, filter, process.stdout);
      // It holds the exact positions of protected animals.
      const file = await open(path, 'w', 0o600).catch((error: Error) => {
        throw new OperatorError(`The file can't be written: ${error.message}`);
      });
      await writeReportsCsv(db, filter, file.createWriteStream());
      print(`Wrote ${path}.`);
    });
  });
}
