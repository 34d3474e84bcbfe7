import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { draftSaved, selectShelf } from '../../redux/drafts';
import { useUid } from '../../redux/session';

/** Stores the draft at every change. Only leafing through the steps makes no draft. */
export function useAutosave({ values: draft }, { isPaused }) {
  const dispatch = useDispatch();
  const uid = useUid();
  const isStored = useSelector(state => draft.id in selectShelf(state).drafts);
  const lastSeen = useRef(draft);
  useEffect(() => {
    const before = isStored
      ? lastSeen.current
      : { ...lastSeen.current, step: draft.step };
    if (!isPaused && !shallowEqual(draft, before))
      dispatch(draftSaved(uid, draft));
    lastSeen.current = draft;
  }, [dispatch, uid, draft, isPaused, isStored]);
}
