import type { Command } from 'commander';
import { exportContentCommand } from './export-content';
import { grantReviewerCommand } from './grant-reviewer';
import { importContentCommand } from './import-content';
import { listReviewersCommand } from './list-reviewers';
import { revokeReviewerCommand } from './revoke-reviewer';
import { testAlertCommand } from './test-alert';
import type { WithContext } from './with-context';

export const COMMANDS: ((withContext: WithContext) => Command)[] = [
  grantReviewerCommand,
  listReviewersCommand,
  revokeReviewerCommand,
  testAlertCommand,
  exportContentCommand,
  importContentCommand,
];
