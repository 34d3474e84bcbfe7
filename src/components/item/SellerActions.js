import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { endListing } from '../../services/listings';
import { layout } from '../../styles/layout';
import { Button } from '../Button';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useSheet } from '../modals/useSheet';
import { useStartDraft } from '../sell/useStartDraft';
import { Hint } from '../Text';
import { AdditionSheet } from './AdditionSheet';

export function SellerActions({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDraft = useStartDraft();
  const sheet = useSheet();
  const { id, status } = listing;
  const hasBids = listing.bidCount > 0;

  function renderMain() {
    if (status === 'sold')
      return (
        <Button
          title={t('item.openOrder')}
          onPress={() => navigation.navigate('Order', { id })}
        />
      );
    if (status !== 'active')
      return (
        <Button
          icon="refresh"
          title={t('item.relist')}
          onPress={() => startDraft('relist', id)}
        />
      );
    return (
      <>
        {hasBids && <Hint>{t('errors.has_bids')}</Hint>}
        <View style={layout.columns}>
          <Button
            icon="pencil-outline"
            title={t('item.edit')}
            style={layout.fill}
            onPress={
              hasBids ? sheet.opener('add') : () => startDraft('edit', id)
            }
          />
          <Button
            kind="danger"
            title={t('item.end')}
            style={layout.fill}
            disabled={hasBids}
            onPress={sheet.opener('end')}
          />
        </View>
      </>
    );
  }

  return (
    <>
      {renderMain()}
      <Button
        kind="plain"
        icon="content-copy"
        title={t('item.sellSimilar')}
        onPress={() => startDraft('similar', id)}
      />
      {sheet.name === 'add' && (
        <AdditionSheet listingId={id} onClose={sheet.close} />
      )}
      {sheet.name === 'end' && (
        <ConfirmSheet
          kind="danger"
          title={t('item.endTitle')}
          text={t('item.endText')}
          confirm={t('item.endConfirm')}
          action={() => endListing(id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
