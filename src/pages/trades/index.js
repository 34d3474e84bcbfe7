import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DeniedBanner } from '../../components/account/DeniedBanner';
import { MembersOnly } from '../../components/MembersOnly';
import { TabPage } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Buying, Selling, Watching } from '../../components/trades/segments';
import { segmentChosen } from '../../redux/preferences';
import { styles } from './Style';

const SEGMENTS = { watching: Watching, buying: Buying, selling: Selling };

export default function Trades() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const segment = useSelector(state => state.preferences.tradesSegment);
  const Shown = SEGMENTS[segment];
  return (
    <TabPage title={t('screens.Trades')}>
      <MembersOnly>
        <Segments
          options={Object.keys(SEGMENTS)}
          titleOf={name => t(`trades.${name}.title`)}
          value={segment}
          onChange={name => dispatch(segmentChosen(name))}
        />
        <DeniedBanner style={styles.banner} />
        <Shown />
      </MembersOnly>
    </TabPage>
  );
}
