import { SORTS } from '@klubbslag/functions/rules/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device';
import { layout } from '../../styles/layout';
import { appLink } from '../../utils/links';
import { IconButton } from '../Button';
import { Chip, ChipStrip } from '../Chip';
import { ChoiceSheet } from '../modals/ChoiceSheet';
import { useSheet } from '../modals/useSheet';
import { activeFilters, FILTER_NAMES } from './filters';
import { FilterSheet } from './FilterSheet';

const AT_THE_END = { marginLeft: 'auto', marginRight: -8 };

export function FilterBar({ search, onChange }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const sheet = useSheet();
  const active = activeFilters(search);
  const sortName = sort => t(`sorts.${sort}`);

  function renderChip(name) {
    const title = FILTER_NAMES[name](search[name]);
    return (
      <Chip
        key={name}
        selected
        title={title}
        endIcon="close"
        aria-label={t('search.remove', { title })}
        onPress={() => onChange({ [name]: null })}
      />
    );
  }

  return (
    <>
      <View style={[layout.columns, layout.inset]}>
        <Chip
          icon="tune-variant"
          title={t('search.filters')}
          onPress={sheet.opener('filters')}
        />
        <Chip
          icon="swap-vertical"
          title={sortName(search.sort)}
          aria-label={`${t('search.sort')}: ${sortName(search.sort)}`}
          style={layout.shrink}
          onPress={sheet.opener('sort')}
        />
        <IconButton
          icon="share-variant-outline"
          label={t('search.share')}
          style={AT_THE_END}
          onPress={() => share(appLink('search', search))}
        />
      </View>
      {active.length > 0 && <ChipStrip>{active.map(renderChip)}</ChipStrip>}
      {sheet.name === 'filters' && (
        <FilterSheet
          search={search}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'sort' && (
        <ChoiceSheet
          title={t('search.sort')}
          options={SORTS}
          titleOf={sortName}
          value={search.sort}
          onChange={sort => onChange({ sort })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
