import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';

export function PublishButton({
  publishing: { mutation, progress },
  isEdit,
  ...button
}) {
  const { t } = useTranslation();
  const isUploading = mutation.isPending && progress < 1;
  const title = isUploading ? 'uploading' : isEdit ? 'saveChanges' : 'publish';
  return (
    <>
      {isUploading ? (
        <ProgressBar label={t('sell.uploading')} share={progress} />
      ) : (
        <Text variant="caption" tone="secondary">
          {t('sell.finePrint')}
        </Text>
      )}
      <SubmitButton
        mutation={mutation}
        title={t(`sell.${title}`)}
        unknownOutcome={t('sell.unknownOutcome')}
        {...button}
      />
    </>
  );
}
