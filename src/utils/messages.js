import { t } from 'i18next';

const listBlockers = counts =>
  ['openOrders', 'leadingBids', 'auctionsWithBids']
    .filter(name => counts[name] > 0)
    .map(name => t(`account.blockers.${name}`, { count: counts[name] }))
    .join(', ');

export const describeError = ({ reason, details = {} }) =>
  t([`errors.${reason}`, 'errors.unknown'], {
    replace: { ...details, blockers: listBlockers(details) },
  });

export const describeProblem = ({ code, ...values }) =>
  t([`problems.${code}`, 'problems.invalid'], { replace: values });
