import { isMember } from '@klubbslag/functions/rules/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { FeedbackCard } from '../../components/profile/FeedbackCard';
import { Presentation } from '../../components/profile/Presentation';
import { Sections } from '../../components/Sections';
import { Segments } from '../../components/Segments';
import { ListingRow } from '../../components/trades/ListingRow';
import { useFeedbackFor } from '../../services/feedback';
import { useListingsBy } from '../../services/listings';
import { useProfile } from '../../services/profile';
import { layout } from '../../styles/layout';

export default function Profile({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useProfile(id);
  const [shown, setShown] = useState('listings');
  const parts = {
    listings: {
      list: useListingsBy(id, ['active']),
      Row: ListingRow,
      icon: 'tag-outline',
    },
    feedback: {
      list: useFeedbackFor(id),
      Row: FeedbackCard,
      icon: 'comment-outline',
    },
  };
  if (query.data === undefined) return <Pending query={query} />;
  if (!isMember(query.data)) return <Missing what="profile" />;

  const header = (
    <View style={layout.stack}>
      <OfflineBanner />
      <Presentation profile={query.data} />
      <Segments
        options={Object.keys(parts)}
        titleOf={part => t(`profile.${part}.title`)}
        value={shown}
        onChange={setShown}
      />
    </View>
  );
  return (
    <Sections
      header={header}
      sections={[{ name: shown, ...parts[shown] }]}
      empty={
        <EmptyState
          icon={parts[shown].icon}
          title={t(`profile.${shown}.empty`)}
        />
      }
    />
  );
}
