import { LANGUAGES } from '@klubbslag/functions/rules/catalog';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DeleteSheet } from '../../components/account/DeleteSheet';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { MembersOnly } from '../../components/MembersOnly';
import { useSheet } from '../../components/modals/useSheet';
import { Page, TabPage } from '../../components/Page';
import { PersonCard } from '../../components/profile/PersonCard';
import { InfoRow, LinkRow } from '../../components/Rows';
import { languageChosen } from '../../redux/preferences';
import { useUid } from '../../redux/session';
import { useIncomingRequests } from '../../services/feedback';
import { useProfile } from '../../services/profile';

function Settings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid, email } = useSelector(state => state.session);
  const { data: profile } = useProfile(uid);
  const requests = useIncomingRequests();
  const linkTo = screen => ({
    title: t(`screens.${screen}`),
    onPress: () => navigation.navigate(screen),
  });

  if (profile?.deleted)
    return <Banner tone="warning" text={t('account.halfDeleted')} />;
  return (
    <>
      <PersonCard userId={uid} hint={t('account.viewProfile')}>
        <InfoRow icon="google" title={t('account.signedIn')} hint={email} />
      </PersonCard>
      <Card rows>
        <LinkRow icon="bell-outline" {...linkTo('Notifications')} />
        <LinkRow icon="wallet-outline" {...linkTo('Payment')} />
        <LinkRow
          icon="comment-question-outline"
          value={requests.items.length}
          {...linkTo('Withdrawals')}
        />
      </Card>
    </>
  );
}

export default function Account() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const sheet = useSheet();
  const uid = useUid();
  return (
    <TabPage title={t('screens.Account')}>
      <Page>
        <MembersOnly>
          <Settings />
        </MembersOnly>
        <Card>
          <ChipChoice
            label={t('account.language')}
            options={LANGUAGES}
            titleOf={code => t(`languages.${code}`)}
            value={i18n.language}
            onChange={code => dispatch(languageChosen(code))}
          />
        </Card>
        {uid && (
          <>
            <SignOutButton />
            <Card rows>
              <LinkRow
                icon="delete-outline"
                tone="danger"
                title={t('account.delete')}
                onPress={sheet.opener('delete')}
              />
            </Card>
          </>
        )}
        {sheet.name && <DeleteSheet onClose={sheet.close} />}
      </Page>
    </TabPage>
  );
}
