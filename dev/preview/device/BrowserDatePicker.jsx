import { useRef } from 'react';
import Prompt from '../../../app/src/components/common/Prompt';
import { usePalette } from '../../../app/src/hooks/usePalette';

export default function BrowserDatePicker({
  mode,
  title,
  value,
  min,
  max,
  onPick,
  onCancel,
}) {
  const input = useRef(null);
  const palette = usePalette();
  const confirm = () =>
    input.current.reportValidity() && onPick(input.current.value);
  return (
    <Prompt
      title={title}
      confirmLabel="Done"
      onConfirm={confirm}
      onCancel={onCancel}
    >
      <input
        ref={input}
        required
        autoFocus
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={value}
        min={min}
        max={max}
        style={{
          padding: 14,
          font: '18px Roboto, system-ui, sans-serif',
          border: `1px solid ${palette.outline}`,
          borderRadius: 12,
          color: palette.text,
          background: palette.page,
          colorScheme: palette.isNight ? 'dark' : 'light',
        }}
      />
    </Prompt>
  );
}
