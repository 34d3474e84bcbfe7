import { useTranslation } from 'react-i18next';
import { CountyField } from '../form/CountyField';
import { Field } from '../form/Field';

export function IdentityFields() {
  const { t } = useTranslation();
  return (
    <>
      <Field
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoCapitalize="words"
      />
      <CountyField />
    </>
  );
}
