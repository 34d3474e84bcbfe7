import { CATEGORIES, CONDITIONS } from '@klubbslag/functions/rules/catalog';
import { LIMITS } from '@klubbslag/functions/rules/limits';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ChipField, Field } from '../form/Field';

export function DetailsStep() {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  return (
    <>
      <Field
        name="title"
        label={t('sell.title')}
        hint={t('sell.titleHint')}
        limit={LIMITS.title.max}
        autoFocus={!values.title}
        enterKeyHint="done"
      />
      <ChipField
        name="category"
        label={t('search.category')}
        options={CATEGORIES}
        titleOf={category => t(`categories.${category}`)}
      />
      <ChipField
        name="condition"
        label={t('sell.condition')}
        options={CONDITIONS}
        titleOf={condition => t(`conditions.${condition}`)}
      />
      <Field
        multiline
        name="description"
        label={t('sell.description')}
        hint={t('sell.descriptionHint')}
        limit={LIMITS.description.max}
      />
    </>
  );
}
