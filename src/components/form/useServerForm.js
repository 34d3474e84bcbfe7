import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';

/**
 * A form whose values go, cleaned by its schema, to `submit`.
 * Give `form` to a FormikProvider and spread `button` on a SubmitButton.
 */
export function useServerForm({ schema, initialValues, submit, onSuccess }) {
  const mutation = useMutation({ mutationFn: values => submit(values) });
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    // Given here, `onSuccess` is skipped if the user has left the form meanwhile.
    onSubmit: values => mutation.mutate(schema.cast(values), { onSuccess }),
  });
  return { form, button: { mutation, onPress: form.submitForm } };
}
