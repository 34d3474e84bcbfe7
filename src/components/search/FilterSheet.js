import {
  CATEGORIES,
  DELIVERIES,
  FORMATS,
} from '@klubbslag/functions/rules/catalog';
import { searchSchema } from '@klubbslag/functions/rules/search';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from '../Button';
import { CountyField } from '../form/CountyField';
import { ChipField } from '../form/Field';
import { KronorField } from '../form/KronorField';
import { Sheet } from '../modals/Sheet';
import { FILTER_NAMES } from './filters';

const CHOICES = { category: CATEGORIES, format: FORMATS, delivery: DELIVERIES };

export function FilterSheet({ search, onChange, onClose }) {
  const { t } = useTranslation();
  const {
    category = null,
    format = null,
    delivery = null,
    county = null,
    minPrice = '',
    maxPrice = '',
  } = search;
  const form = useFormik({
    initialValues: {
      category,
      format,
      delivery,
      county,
      minPrice: String(minPrice),
      maxPrice: String(maxPrice),
    },
    validationSchema: searchSchema,
    onSubmit(filters) {
      onClose();
      onChange(filters);
    },
  });

  return (
    <Sheet
      title={t('search.filters')}
      footer={<Button title={t('search.apply')} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <FormikProvider value={form}>
        {Object.entries(CHOICES).map(([name, options]) => (
          <ChipField
            key={name}
            name={name}
            label={t(`search.${name}`)}
            options={[null, ...options]}
            titleOf={option =>
              option ? FILTER_NAMES[name](option) : t('search.all')
            }
          />
        ))}
        <View style={layout.columns}>
          <KronorField
            name="minPrice"
            label={t('search.minPrice')}
            style={layout.fill}
          />
          <KronorField
            name="maxPrice"
            label={t('search.maxPrice')}
            style={layout.fill}
          />
        </View>
        <CountyField optional />
      </FormikProvider>
    </Sheet>
  );
}
