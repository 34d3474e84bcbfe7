import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { draftSaved } from '../../redux/drafts';
import { useUid } from '../../redux/session';

/** Stores the draft at every change, so that leaving or a restart loses nothing. */
export function useAutosave({ values: draft }, { isPaused }) {
  const dispatch = useDispatch();
  const uid = useUid();
  const lastSeen = useRef(draft);
  useEffect(() => {
    if (draft !== lastSeen.current && !isPaused)
      dispatch(draftSaved(uid, draft));
    lastSeen.current = draft;
  }, [dispatch, uid, draft, isPaused]);
}
