export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '800', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 24, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 19 },
  chip: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  label: {
    fontSize: 11,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // The script has no capitals to make a small size legible, and spacing breaks its headline.
  devanagariLabel: { fontSize: 13, lineHeight: 19, letterSpacing: 0 },
};
