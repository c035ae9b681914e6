import { COMMANDS } from '@tidecall/api/server/admin/command-list';
import type { ServerContext } from '@tidecall/api/server/context';

/** Runs a command line in this process, split at spaces as a shell would, and gives what it printed. */
export async function runAdmin(context: ServerContext, line: string, printed: string[] = []) {
  const [name, ...words] = line.split(' ');
  const commands = COMMANDS.map((make) =>
    make((work) => work(context, (text) => printed.push(text))),
  );
  const command = commands.find((candidate) => candidate.name() === name)!;
  await command.exitOverride().parseAsync(words, { from: 'user' });
  return printed.join('\n');
}
