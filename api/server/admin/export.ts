import { mkdir, open } from 'node:fs/promises';
import { REF_CODE_LENGTH } from '@tidecall/core/reports/ref-code';
import { reportFilterSchema, type ReportFilter } from '@tidecall/core/reports/request-schemas';
import { ANIMAL_GROUPS, STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import { Command, Option } from 'commander';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { writeReportsCsv } from '../export/write-csv';
import { writeReportPhotos } from '../export/write-photos';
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

/** "Sousa chinensis" becomes "sousa-chinensis". */
function normaliseSpeciesId(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, '-');
}

const A_DAY = 'a Hong Kong day with the year first, like 2027-01-31';
const FILTERS = [
  new Option('--state <states>', `one or more of ${STATES.join(', ')}`).argParser(tidyList),
  new Option('--status <statuses>', `one or more of ${STATUSES.join(', ')}`).argParser(tidyList),
  new Option('--group <groups>', `one or more of ${ANIMAL_GROUPS.join(', ')}`).argParser(tidyList),
  new Option('--species-id <id>', 'the id of a species, like sousa-chinensis').argParser(
    normaliseSpeciesId,
  ),
  new Option('--from <first day seen>', A_DAY).argParser(tidyDay),
  new Option('--to <last day seen>', A_DAY).argParser(tidyDay),
  new Option('--ref-code <code>', `a reference code of ${REF_CODE_LENGTH} characters`),
];

function readFilter(options: unknown): ReportFilter {
  const { success, output: filter, issues } = v.safeParse(reportFilterSchema, options);
  if (!success) {
    const fields = issues.map(({ path }) => path?.[0].key);
    const wrong = FILTERS.filter((option) => fields.includes(option.attributeName()));
    throw new OperatorError(
      wrong.map(({ long, description }) => `${long} must be ${description}.`).join('\n'),
    );
  }
  if (filter.from && filter.to && filter.from > filter.to)
    throw new OperatorError('--from is after --to.');
  return filter;
}

async function validateSpeciesId({ db }: ServerContext, speciesId: string) {
  const query = db.selectFrom('knownSpecies').select('id').where('id', '=', speciesId);
  if (!(await query.executeTakeFirst())) {
    throw new OperatorError(`--species-id "${speciesId}" is not a species of the guide.`);
  }
}

async function openOutputFile(path: string) {
  // It holds the exact positions of protected animals.
  const file = await open(path, 'w', 0o600).catch((error: Error) => {
    throw new OperatorError(`The file can't be written: ${error.message}`);
  });
  return file.createWriteStream();
}

async function exportPhotos(context: ServerContext, filter: ReportFilter, directory: string) {
  const { writtenCount, missingNames } = await mkdir(directory, { recursive: true, mode: 0o700 })
    .then(() => writeReportPhotos(context, filter, directory))
    .catch((error: Error) => {
      throw new OperatorError(`The photos can't be written to ${directory}: ${error.message}`);
    });
  const summary = `Wrote ${writtenCount} ${writtenCount === 1 ? 'photo' : 'photos'} to ${directory}.`;
  if (missingNames.length > 0) {
    throw new OperatorError(`${summary} PHOTO_DIR has no file for ${missingNames.join(', ')}.`);
  }
  return summary;
}

export function exportCommand(withContext: WithContext): Command {
  const command = new Command('export')
    .description('write reports as CSV in Darwin Core terms')
    .argument('[file]', 'where to write it; standard output if left out')
    .option('--photos <directory>', 'also write their photos there, named by reference code');
  for (const option of FILTERS) command.addOption(option);

  return command.action((path: string | undefined, options: { photos?: string }) => {
    const filter = readFilter(options);
    // The shell splits `--status dead, injured`, which would make "injured" the output file.
    if (
      [...STATES, ...STATUSES, ...ANIMAL_GROUPS].some((keyword) => keyword === path?.toLowerCase())
    ) {
      throw new OperatorError(`"${path}" was read as the file name. Write lists with no spaces.`);
    }
    return withContext(async (context, print) => {
      if (filter.speciesId) await validateSpeciesId(context, filter.speciesId);
      await writeReportsCsv(context.db, filter, path ? await openOutputFile(path) : process.stdout);
      // With no `path`, standard output holds the CSV alone.
      const printStatus = path ? print : console.error;
      if (path) printStatus(`Wrote ${path}.`);
      if (options.photos) printStatus(await exportPhotos(context, filter, options.photos));
    });
  });
}
