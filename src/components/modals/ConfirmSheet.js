import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** A question whose answer takes effect on the phone. */
export function QuestionSheet({ title, text, button, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      {button}
      <Button kind="plain" title={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text>{text}</Text>
    </Sheet>
  );
}

/** A question whose answer goes to the server. It closes when `action` has succeeded. */
export function ConfirmSheet({ confirm, kind, action, ...question }) {
  const mutation = useMutation({
    mutationFn: action,
    onSuccess: question.onClose,
  });
  return (
    <QuestionSheet
      {...question}
      button={
        <SubmitButton
          mutation={mutation}
          kind={kind}
          title={confirm}
          onPress={() => mutation.mutate()}
        />
      }
    />
  );
}

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <QuestionSheet
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      button={
        <Button kind="danger" title={t('common.discard')} onPress={onDiscard} />
      }
      onClose={onClose}
    />
  );
}
