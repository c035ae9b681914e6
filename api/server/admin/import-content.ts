import { readFile } from 'node:fs/promises';
import { idsOf } from '@tidecall/core/content/delta';
import { Command } from 'commander';
import { readContentFile } from '../content/content-file';
import { readOperator } from '../content/editions';
import { importContent } from '../content/import-content';
import { loadBundledContent } from '../content/load-bundle';
import { NO_OPERATOR_WARNING } from '../content/operator-warning';
import { OperatorError } from '../operator-error';
import type { WithContext } from './with-context';

export function importContentCommand(withContext: WithContext): Command {
  return new Command('import-content')
    .description('check an edited export whole, and serve it in place of all the content')
    .argument('<file>', 'a file from export-content')
    .action((file: string) =>
      withContext(async (context, print) => {
        const bytes = await readFile(file).catch((error: Error) => {
          throw new OperatorError(`The file can't be read: ${error.message}`);
        });
        const content = readContentFile(bytes);
        await loadBundledContent(context.db);
        const changes = await importContent(context, content);
        const lines = [
          ...idsOf(changes).map((id) => `Saved ${id}`),
          ...changes.removed.map((id) => `Removed ${id}`),
        ];
        if (changes.operator) lines.push('Saved the operator');
        if (changes.operator === null) lines.push('Removed the operator');
        print(lines.join('\n') || 'Nothing changed: the file matches the content being served.');
        if (!(await readOperator(context.db))) print(`Warning: ${NO_OPERATOR_WARNING}`);
      }),
    );
}
