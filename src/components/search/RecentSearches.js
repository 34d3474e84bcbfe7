import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { searchesCleared } from '../../redux/preferences';
import { Button } from '../Button';
import { Chip, ChipStrip } from '../Chip';

export function RecentSearches({ onChoose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recent = useSelector(state => state.preferences.recentSearches);
  if (recent.length === 0) return null;
  return (
    <ChipStrip>
      {recent.map(text => (
        <Chip
          key={text}
          icon="history"
          title={text}
          onPress={() => onChoose(text)}
        />
      ))}
      <Button
        kind="plain"
        title={t('search.clearRecent')}
        onPress={() => dispatch(searchesCleared())}
      />
    </ChipStrip>
  );
}
