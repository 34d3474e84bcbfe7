import { RATING_COUNTS } from '@klubbslag/functions/rules/feedback';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUid } from '../../redux/session';
import { layout } from '../../styles/layout';
import { formatMonth } from '../../utils/dates';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Hint, Text } from '../Text';
import { Portrait } from './Portrait';
import { describeRating, RATING_LOOKS } from './ratings';

export function Presentation({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useUid() === profile.id;
  return (
    <View style={[layout.inset, layout.stack]}>
      <Portrait {...profile} />
      <Text role="heading" variant="title">
        {profile.displayName}
      </Text>
      <Hint>
        {t('profile.since', {
          county: t(`counties.${profile.county}`),
          month: formatMonth(profile.createdAt),
        })}
      </Hint>
      {Boolean(profile.bio) && <Text>{profile.bio}</Text>}
      <Text variant="label">{describeRating(profile)}</Text>
      <View style={layout.wrap}>
        {Object.entries(RATING_COUNTS).map(([rating, field]) => (
          <Badge
            key={rating}
            {...RATING_LOOKS[rating]}
            text={`${t(`ratings.${rating}`)} ${profile[field]}`}
          />
        ))}
      </View>
      {isOwn && (
        <Button
          kind="secondary"
          icon="pencil-outline"
          title={t('screens.EditProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </View>
  );
}
