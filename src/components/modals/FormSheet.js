import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useServerForm } from '../form/useServerForm';
import { SubmitButton } from '../SubmitButton';
import { DiscardSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

/** A short form in a sheet. Closing it with something typed asks first. */
export function FormSheet({ title, confirm, onClose, children, ...options }) {
  const { form, button } = useServerForm({ ...options, onSuccess: onClose });
  const [isAsking, setAsking] = useState(false);

  if (isAsking)
    return (
      <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />
    );
  return (
    <Sheet
      title={title}
      footer={<SubmitButton title={confirm} {...button} />}
      onClose={form.dirty ? () => setAsking(true) : onClose}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
    </Sheet>
  );
}
