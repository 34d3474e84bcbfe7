import { REMINDER_LEAD_MS } from '@klubbslag/functions/rules/bidding';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDrafts } from '../../redux/drafts';
import { useUid } from '../../redux/session';
import { useStandings } from '../../services/bidding';
import { serverNow } from '../../services/clock';
import { useListingsBy } from '../../services/listings';
import { useOrders } from '../../services/orders';
import { useWatches } from '../../services/watches';
import { EmptyState } from '../EmptyState';
import { Sections } from '../Sections';
import { DraftRow } from '../sell/DraftRow';
import { useStartDraft } from '../sell/useStartDraft';
import { ListingRow, StandingRow, UnsoldRow, WatchRow } from './ListingRow';
import { OrderRow } from './OrderRow';

/** `parts` names each section's list and row, in the order shown. */
function Segment({ name, icon, parts, onStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = Object.entries(parts).map(([part, [list, Row]]) => ({
    name: part,
    title: part !== name && t(`trades.sections.${part}`),
    list,
    Row,
  }));
  const action = {
    title: t(`trades.${name}.start`),
    onPress: onStart ?? (() => navigation.navigate('Search')),
  };
  return (
    <Sections
      sections={sections}
      empty={
        <EmptyState
          icon={icon}
          title={t(`trades.${name}.empty`)}
          text={t(`trades.${name}.hint`)}
          action={action}
        />
      }
    />
  );
}

/** Running auctions by their end, and then the rest, newest first. */
function soonestFirst(watches) {
  const now = serverNow();
  const endOf = ({ remindAt }) =>
    remindAt > now - 2 * REMINDER_LEAD_MS ? remindAt : Number.MAX_SAFE_INTEGER;
  return [...watches].sort(
    (a, b) => endOf(a) - endOf(b) || b.createdAt - a.createdAt,
  );
}

export function Watching() {
  const query = useWatches(soonestFirst);
  return (
    <Segment
      name="watching"
      icon="heart-outline"
      parts={{ watching: [{ query, items: query.data ?? [] }, WatchRow] }}
    />
  );
}

export function Buying() {
  const parts = {
    toPay: [useOrders('buyer', ['awaiting_payment']), OrderRow],
    outbid: [useStandings('outbid'), StandingRow],
    underway: [useOrders('buyer', ['paid', 'shipped']), OrderRow],
    leading: [useStandings('leading'), StandingRow],
    bought: [useOrders('buyer', ['completed', 'cancelled']), OrderRow],
    lost: [useStandings('lost'), StandingRow],
  };
  return <Segment name="buying" icon="gavel" parts={parts} />;
}

export function Selling() {
  const uid = useUid();
  const startDraft = useStartDraft();
  const parts = {
    toHandle: [useOrders('seller', ['awaiting_payment', 'paid']), OrderRow],
    drafts: [{ items: useSelector(selectDrafts) }, DraftRow],
    active: [useListingsBy(uid, ['active']), ListingRow],
    unsold: [useListingsBy(uid, ['unsold', 'ended_by_seller']), UnsoldRow],
    sold: [
      useOrders('seller', ['shipped', 'completed', 'cancelled']),
      OrderRow,
    ],
  };
  return (
    <Segment
      name="selling"
      icon="tag-outline"
      parts={parts}
      onStart={() => startDraft()}
    />
  );
}
