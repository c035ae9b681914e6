import type { Command } from 'commander';
import { exportCommand } from './export';
import { exportContentCommand } from './export-content';
import { freePhoneCommand } from './free-phone';
import { grantReviewerCommand } from './grant-reviewer';
import { importContentCommand } from './import-content';
import { listReviewersCommand } from './list-reviewers';
import { resetCodeCommand } from './reset-code';
import { revokeReviewerCommand } from './revoke-reviewer';
import { testAlertCommand } from './test-alert';
import type { WithContext } from './with-context';

export const COMMANDS: ((withContext: WithContext) => Command)[] = [
  grantReviewerCommand,
  listReviewersCommand,
  revokeReviewerCommand,
  testAlertCommand,
  resetCodeCommand,
  freePhoneCommand,
  exportCommand,
  exportContentCommand,
  importContentCommand,
];
