import { formatMobileNumber } from '@klubbslag/functions/rules/contact';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Field } from '../form/Field';

const INPUTS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  street: { autoComplete: 'street-address' },
  postalCode: { autoComplete: 'postal-code', inputMode: 'numeric' },
  city: { textContentType: 'addressCity', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

export const addressValues = saved => ({
  ...Object.fromEntries(
    Object.keys(INPUTS).map(name => [name, saved?.[name] ?? '']),
  ),
  phone: formatMobileNumber(saved?.phone),
});

export function AddressFields() {
  const { t } = useTranslation();
  return (
    <Card title={t('address.title')}>
      {Object.entries(INPUTS).map(([name, input]) => (
        <Field
          key={name}
          name={`address.${name}`}
          label={t(`address.${name}`)}
          {...input}
        />
      ))}
    </Card>
  );
}
