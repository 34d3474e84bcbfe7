import { useTranslation } from 'react-i18next';
import { Field } from './Field';

export function KronorField(props) {
  const { t } = useTranslation();
  return <Field unit={t('common.kr')} inputMode="numeric" {...props} />;
}
