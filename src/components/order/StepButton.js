import { useTranslation } from 'react-i18next';
import { advanceOrder } from '../../services/orders';
import { Button } from '../Button';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useSheet } from '../modals/useSheet';
import { wordingOf } from './stage';

/** No step can be taken back, so each asks first. */
export function StepButton({ order, step }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const kind = step === 'cancel' ? 'danger' : 'primary';
  const say = part => t(`steps.${step}.${part}`, wordingOf(order));
  return (
    <>
      <Button kind={kind} title={say('title')} onPress={sheet.opener(step)} />
      {sheet.name && (
        <ConfirmSheet
          kind={kind}
          title={say('title')}
          text={say('text')}
          confirm={t('common.confirm')}
          action={() => advanceOrder(order.id, step)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
