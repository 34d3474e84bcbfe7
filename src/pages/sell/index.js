import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useAreCurrent } from '../../components/form/useAreCurrent';
import { Pending } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { draftFromListing, newDraft } from '../../components/sell/draft';
import { selectShelf } from '../../redux/drafts';
import { useUid } from '../../redux/session';
import { useSettings } from '../../services/account';
import { useListing } from '../../services/listings';
import { DraftForm } from './DraftForm';

function StartedDraft({ id, purpose, source, settings }) {
  const store = useStore();
  const [draft] = useState(() => {
    const { drafts, lastChoices } = selectShelf(store.getState());
    return (
      drafts[id] ??
      (source
        ? draftFromListing(id, source, purpose)
        : newDraft(id, lastChoices, settings))
    );
  });
  return <DraftForm initialDraft={draft} />;
}

export default function Sell({ route }) {
  const { id, purpose, from } = route.params;
  const uid = useUid();
  const source = useListing(from);
  const settings = useSettings();
  const needsDefaults = useSelector(state => {
    const { drafts, lastChoices } = selectShelf(state);
    return !drafts[id] && !lastChoices.paymentMethods;
  });
  // Offline nothing is being fetched, and a draft starts from what the phone has.
  const canStart = useAreCurrent(needsDefaults ? [source, settings] : [source]);

  if (!canStart || (from && source.data === undefined))
    return <Pending query={source} />;
  if (from && source.data?.sellerId !== uid) return <Missing what="item" />;
  return (
    <StartedDraft
      id={id}
      purpose={purpose}
      source={source.data}
      settings={settings.data}
    />
  );
}
