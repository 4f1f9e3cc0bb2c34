import ConfirmDialog from '@punchline/mobile/src/components/ui/ConfirmDialog.js';
import { useState } from 'react';

// The part of 'YYYY-MM-DDTHH:mm' that each kind of input edits.
const INPUTS = {
  date: { type: 'date', from: 0, to: 10 },
  time: { type: 'time', from: 11, to: 16 },
  datetime: { type: 'datetime-local', from: 0, to: 16 },
};

export default function DatePicker({ mode, value, min, max, labels, onConfirm, onCancel }) {
  const { type, from, to } = INPUTS[mode];
  const [part, setPart] = useState(value.slice(from, to));
  const answer = (confirmed) =>
    confirmed && part ? onConfirm(value.slice(0, from) + part + value.slice(to)) : onCancel();
  return (
    <ConfirmDialog
      title={labels.title}
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      tone="primary"
      onAnswer={answer}
    >
      <input
        aria-label={labels.title}
        type={type}
        value={part}
        min={min?.slice(from, to)}
        max={max?.slice(from, to)}
        onChange={(event) => setPart(event.target.value)}
        style={{ padding: 12, font: '16px system-ui' }}
      />
    </ConfirmDialog>
  );
}
