import { LIMITS } from '@klubbslag/functions/rules/limits';
import { isMember, profileSchema } from '@klubbslag/functions/rules/profile';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useServerForm } from '../../../components/form/useServerForm';
import { LoadedForEditing } from '../../../components/Loaded';
import { Missing } from '../../../components/Missing';
import { Page } from '../../../components/Page';
import { IdentityFields } from '../../../components/profile/IdentityFields';
import { IMAGE_SIZES, Portrait } from '../../../components/profile/Portrait';
import { SubmitButton } from '../../../components/SubmitButton';
import { useDevice } from '../../../device';
import { useUid } from '../../../redux/session';
import {
  replaceProfileImage,
  saveProfile,
  useProfile,
} from '../../../services/profile';
import { layout } from '../../../styles/layout';
import { preparePhoto } from '../../../utils/preparePhoto';

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const { pickAndCrop, mediaStore } = useDevice();
  const { displayName, county, bio } = profile;

  const { form, button } = useServerForm({
    schema: profileSchema,
    initialValues: { displayName, county, bio, picked: {} },
    async submit({ picked, ...fields }) {
      await saveProfile(profile.id, fields);
      for (const [kind, uri] of Object.entries(picked)) {
        await replaceProfileImage(mediaStore, {
          kind,
          uri,
          oldUrl: profile[`${kind}Url`],
        });
      }
    },
  });
  const picking = useMutation({
    async mutationFn(kind) {
      const cropped = await pickAndCrop(IMAGE_SIZES[kind]);
      if (cropped)
        await form.setFieldValue(
          `picked.${kind}`,
          (await preparePhoto(cropped)).uri,
        );
    },
  });
  const { cover = profile.coverUrl, avatar = profile.avatarUrl } =
    form.values.picked;

  return (
    <FormikProvider value={form}>
      <LeaveGuard saved={button.mutation.isSuccess} />
      <Page
        footer={
          <SubmitButton
            title={t('common.save')}
            disabled={picking.isPending}
            {...button}
          />
        }
      >
        <Portrait coverUrl={cover} avatarUrl={avatar} />
        <View style={layout.wrap}>
          {Object.keys(IMAGE_SIZES).map(kind => (
            <Chip
              key={kind}
              icon="image-edit-outline"
              title={t(`profile.${kind}`)}
              onPress={() => picking.mutate(kind)}
            />
          ))}
        </View>
        <ErrorBanner error={picking.error} />
        <IdentityFields />
        <Field
          multiline
          name="bio"
          label={t('profile.bio')}
          limit={LIMITS.bio.max}
        />
      </Page>
    </FormikProvider>
  );
}

export default function EditProfile() {
  return (
    <LoadedForEditing queries={[useProfile(useUid())]}>
      {profile =>
        isMember(profile) ? (
          <ProfileForm profile={profile} />
        ) : (
          <Missing what="profile" />
        )
      }
    </LoadedForEditing>
  );
}
