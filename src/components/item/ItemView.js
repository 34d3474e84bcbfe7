import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Gallery } from './Gallery';
import { Headline } from './Headline';

/** The item page's body, which the seller's preview shows too. `item` is a listing or a card. */
export function ItemView({ item, children }) {
  return (
    <>
      <Gallery urls={item.images?.map(({ url }) => url) ?? [item.imageUrl]} />
      <View style={layout.padded}>
        <Headline item={item} />
        {children}
      </View>
    </>
  );
}
