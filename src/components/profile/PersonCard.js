import { isMember } from '@klubbslag/functions/rules/profile';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDisplayName, useProfile } from '../../services/profile';
import { layout } from '../../styles/layout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Hint, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';
import { describeRating } from './ratings';

/** A user's name and rating, leading to their profile. */
export function PersonCard({ title, userId, hint, children }) {
  const navigation = useNavigation();
  const { data: profile } = useProfile(userId);
  const name = useDisplayName(userId);
  return (
    <Card title={title}>
      <Touchable
        role="link"
        style={layout.row}
        onPress={() => navigation.navigate('Profile', { id: userId })}
      >
        <Avatar uri={profile?.avatarUrl} />
        <View style={layout.fill}>
          <Text variant="strong">{name}</Text>
          {isMember(profile) && <Hint>{hint ?? describeRating(profile)}</Hint>}
        </View>
        <Icon name="chevron-right" tone="secondary" />
      </Touchable>
      {children}
    </Card>
  );
}
