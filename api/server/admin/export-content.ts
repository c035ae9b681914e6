import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { formatContentFile } from '../content/content-file';
import { readServedContent } from '../content/editions';
import { loadBundledContent } from '../content/load-bundle';
import { OperatorError } from '../operator-error';
import type { WithContext } from './with-context';

export function exportContentCommand(withContext: WithContext): Command {
  return new Command('export-content')
    .description('write the operator, hotlines, tips and species as JSON, to edit and import')
    .argument('[file]', 'where to write it; standard output if left out')
    .action((file: string | undefined) =>
      withContext(async ({ db }, print) => {
        await loadBundledContent(db);
        const text = formatContentFile(await readServedContent(db));
        if (file === undefined) return print(text.trimEnd());
        await writeFile(file, text).catch((error: Error) => {
          throw new OperatorError(`The file can't be written: ${error.message}`);
        });
        print(`Wrote ${file}. Edit it, then run import-content.`);
      }),
    );
}
