import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import {
  choicesRemembered,
  draftRemoved,
  draftSaved,
} from '../../redux/drafts';
import { useUid } from '../../redux/session';
import { savePaymentDetails } from '../../services/account';
import { editListing, publishListing } from '../../services/listings';
import { discardPhotos, uploadPhotos } from '../../services/photos';
import { choicesOf } from './draft';
import { detailsOf, termsOf } from './terms';

async function sendTerms(terms, { id: editId, editOf, sentTerms }) {
  if (editOf) return editListing({ ...terms, editId, version: editOf.version });
  await publishListing(terms);
  // An earlier try may have gone live with other terms, and publishing again changes nothing.
  if (sentTerms.length > 1) await editListing({ ...terms, editId, version: 1 });
}

/** Uploads what is missing and publishes. `onAdvance` gets the draft as each part succeeds. */
export function usePublishing(onAdvance) {
  const dispatch = useDispatch();
  const device = useDevice();
  const uid = useUid();
  const [progress, setProgress] = useState(0);

  async function publish(start) {
    let draft = start;
    // Stored from here too, since the user may leave the form while this runs.
    function advance(changes) {
      draft = { ...draft, ...changes };
      dispatch(draftSaved(uid, draft));
      onAdvance(draft);
    }

    await uploadPhotos(device, draft.photos, {
      onProgress: setProgress,
      onUploaded: uploaded =>
        advance({
          photos: draft.photos.map(photo =>
            photo.id === uploaded.id ? uploaded : photo,
          ),
        }),
    });
    const details = detailsOf(draft);
    if (Object.keys(details).length > 0) await savePaymentDetails(details);

    const terms = termsOf(draft);
    advance({
      sentTerms: [
        ...new Set([...draft.sentTerms, JSON.stringify(terms)]),
      ].slice(-2),
    });
    await sendTerms(terms, draft);

    dispatch(choicesRemembered({ uid, ...choicesOf(draft) }));
    dispatch(draftRemoved({ uid, id: draft.id }));
    discardPhotos(device, draft);
    return terms.id;
  }

  return { mutation: useMutation({ mutationFn: publish }), progress };
}
