import legal from '@tidecall/core/legal/en';
import account from './account.json';
import chart from './chart.json';
import delivery from './delivery.json';
import flow from './flow.json';
import guide from './guide.json';
import position from './position.json';
import review from './review.json';
import shell from './shell.json';

export const en = {
  ...account,
  ...chart,
  ...delivery,
  ...flow,
  ...guide,
  ...legal,
  ...position,
  ...review,
  ...shell,
};
