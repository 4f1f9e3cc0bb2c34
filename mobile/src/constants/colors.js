const brand = {
  navy: '#0B2253',
  blue: '#173B8C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#C7D5F5',
  brandGlass: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

// In a tone, `text` reaches 4.5:1 on `soft` and on any surface, and `onSolid` does on `solid`.
export const lightColors = {
  ...brand,
  page: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  sunken: '#F1F5F9',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  text: '#0F172A',
  muted: '#475569',
  placeholder: '#64748B',
  tones: {
    primary: { text: '#173B8C', soft: '#EEF4FF', solid: '#173B8C', onSolid: '#FFFFFF' },
    neutral: { text: '#475569', soft: '#F1F5F9', solid: '#475569', onSolid: '#FFFFFF' },
    success: { text: '#166534', soft: '#DCFCE7', solid: '#15803D', onSolid: '#FFFFFF' },
    warning: { text: '#92400E', soft: '#FEF3C7', solid: '#FBBF24', onSolid: '#451A03' },
    danger: { text: '#B91C1C', soft: '#FEE2E2', solid: '#C81E1E', onSolid: '#FFFFFF' },
    info: { text: '#1D4ED8', soft: '#DBEAFE', solid: '#2563EB', onSolid: '#FFFFFF' },
    violet: { text: '#6D28D9', soft: '#EDE9FE', solid: '#7C3AED', onSolid: '#FFFFFF' },
  },
};

export const darkColors = {
  ...brand,
  page: '#0A1020',
  surface: '#141C30',
  raised: '#3B4A6B',
  sunken: '#1C2640',
  border: '#27334F',
  fieldBorder: '#3B4A6B',
  text: '#F1F5F9',
  muted: '#A9B6CC',
  placeholder: '#8D9BB5',
  tones: {
    primary: { text: '#A5C0FF', soft: '#1A2B55', solid: '#3563D6', onSolid: '#FFFFFF' },
    neutral: { text: '#C3CDDE', soft: '#232E48', solid: '#52627F', onSolid: '#FFFFFF' },
    success: { text: '#86EFAC', soft: '#12372A', solid: '#15803D', onSolid: '#FFFFFF' },
    warning: { text: '#FCD34D', soft: '#3D2E10', solid: '#FBBF24', onSolid: '#451A03' },
    danger: { text: '#FCA5A5', soft: '#451C24', solid: '#C81E1E', onSolid: '#FFFFFF' },
    info: { text: '#93C5FD', soft: '#15305C', solid: '#2563EB', onSolid: '#FFFFFF' },
    violet: { text: '#C4B5FD', soft: '#2E2260', solid: '#7C3AED', onSolid: '#FFFFFF' },
  },
};

export const DAY_STATUS_TONES = {
  present: 'success',
  late: 'warning',
  absent: 'danger',
  leave: 'info',
  holiday: 'violet',
};
