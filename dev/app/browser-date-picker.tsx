import { FONT_FAMILY } from '@tidecall/app/src/config/theme';
import { usePalette } from '@tidecall/app/src/hooks/use-palette';
import type { DatePickerProps } from '@tidecall/app/src/services/date-picker/date-picker';

/** The browser's date input stands in for the native pickers, which have no web build. */
export function BrowserDatePicker({ label, value, maximum, onChange }: DatePickerProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={maximum}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        minHeight: 56,
        padding: '0 8px',
        borderRadius: 16,
        border: `1px solid ${palette.edge}`,
        background: palette.card,
        color: palette.ink,
        colorScheme: 'light dark',
        font: `1rem "${FONT_FAMILY}"`,
      }}
    />
  );
}
