import { DAY_STATUS_TONES } from '../../constants/colors.js';

const ICONS = {
  present: 'checkmark',
  late: 'time-outline',
  absent: 'close',
  leave: 'airplane',
  holiday: 'star',
};

export const tinted = ({ soft, text }) => ({ fill: soft, ink: text });
export const filled = ({ solid, onSolid }) => ({ fill: solid, ink: onSolid });

/** The usual day is only tinted, so that the others stand out. */
export function lookOfStatus(status, { tones }) {
  const paint = status === 'present' ? tinted : filled;
  return { icon: ICONS[status], ...paint(tones[DAY_STATUS_TONES[status]]) };
}
