import { Command } from 'commander';
import { COMMANDS } from './admin/command-list';
import type { WithContext } from './admin/with-context';
import { closeContext, openContext } from './context';
import { createLogger } from './logger';
import { exitWith } from './operator-error';
import { realParts } from './real-parts';
import { readSettings } from './settings';

const withContext: WithContext = async (work) => {
  const settings = readSettings(process.env);
  const logger = createLogger(process.stderr);
  const context = await openContext(settings, { ...(await realParts(settings)), logger });
  try {
    await work(context, console.log);
  } finally {
    await closeContext(context);
  }
};

const program = new Command('admin').description("Tidecall's commands for the operator");
for (const command of COMMANDS) program.addCommand(command(withContext).showHelpAfterError());
await program.parseAsync().catch(exitWith);
