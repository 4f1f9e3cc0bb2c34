export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 18, sheet: 28, pill: 999 };

export const sizes = { target: 44, control: 50, tabBar: 62, content: 680 };

export const shadows = {
  card: '0 4px 12px rgba(15, 23, 42, 0.05)',
  floating: '0 8px 20px rgba(11, 34, 83, 0.3)',
};
