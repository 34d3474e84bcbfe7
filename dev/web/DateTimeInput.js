import { format } from 'date-fns/format';
import { useColors } from '../../src/styles/theme';

const local = time => format(time, "yyyy-MM-dd'T'HH:mm");

export function DateTimeInput({ label, value, min, max, onChange }) {
  const { card, text, outline } = useColors();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={local(value)}
      min={local(min)}
      max={local(max)}
      onChange={({ target }) =>
        target.value && onChange(new Date(target.value).getTime())
      }
      style={{
        height: 50,
        padding: '0 12px',
        font: '16px system-ui',
        color: text,
        background: card,
        border: `1.5px solid ${outline}`,
        borderRadius: 16,
      }}
    />
  );
}
