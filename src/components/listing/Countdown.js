import { MINUTE } from '@klubbslag/functions/rules/time';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../services/clock';
import { formatTimeLeft, roundTimeLeft } from '../../utils/dates';
import { Text } from '../Text';

const URGENT_MS = 10 * MINUTE;
const STEADY_DIGITS = { fontVariant: ['tabular-nums'] };

export function Countdown({ endsAt, variant = 'tag', tone = 'secondary' }) {
  const { t } = useTranslation();
  const left = useClock(now => roundTimeLeft(endsAt - now));
  return (
    <Text
      role="timer"
      variant={variant}
      tone={left < URGENT_MS ? 'danger' : tone}
      style={STEADY_DIGITS}
    >
      {left > 0 ? formatTimeLeft(left) : t('time.ended')}
    </Text>
  );
}
