import { Command } from 'commander';
import { isAnyoneReachable, readReviewers } from '../alerts/recipients';
import { NOBODY_REACHABLE } from '../alerts/warnings';
import { labelOf } from './find-account';
import type { WithContext } from './with-context';

export function listReviewersCommand(withContext: WithContext): Command {
  return new Command('list-reviewers')
    .description('show each reviewer, and how alerts reach them')
    .action(() =>
      withContext(async (context, print) => {
        const reviewers = await readReviewers(context);
        for (const reviewer of reviewers) {
          const media = reviewer.channels.map(({ medium }) => medium).join(', ');
          print(`${reviewer.id}  ${labelOf(reviewer)}: ${media || 'cannot be reached'}`);
        }
        if (!isAnyoneReachable(reviewers)) print(NOBODY_REACHABLE);
      }),
    );
}
