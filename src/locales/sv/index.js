import account from './account.json';
import browsing from './browsing.json';
import common from './common.json';
import errors from './errors.json';
import selling from './selling.json';
import trading from './trading.json';

export default {
  ...account,
  ...browsing,
  ...common,
  ...errors,
  ...selling,
  ...trading,
};
