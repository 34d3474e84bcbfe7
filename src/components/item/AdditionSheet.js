import { LIMITS } from '@klubbslag/functions/rules/limits';
import { additionSchema } from '@klubbslag/functions/rules/listingSchema';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { addToListing } from '../../services/listings';
import { Field } from '../form/Field';
import { FormSheet } from '../modals/FormSheet';

export function AdditionSheet({ listingId, initialText = '', onClose }) {
  const { t } = useTranslation();
  // One id per text: a retry adds nothing twice, and a reworded text is not taken for a retry.
  const requestIds = useRef(new Map());
  function submit({ text }) {
    if (!requestIds.current.has(text)) requestIds.current.set(text, uuid());
    return addToListing({
      listingId,
      text,
      requestId: requestIds.current.get(text),
    });
  }

  return (
    <FormSheet
      title={t('item.addText')}
      confirm={t('item.addConfirm')}
      schema={additionSchema}
      initialValues={{ text: initialText }}
      submit={submit}
      onClose={onClose}
    >
      <Field
        multiline
        name="text"
        label={t('item.addition')}
        hint={t('item.additionHint')}
        limit={LIMITS.addition.max}
      />
    </FormSheet>
  );
}
