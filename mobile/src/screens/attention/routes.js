import AttentionScreen from './AttentionScreen.js';

export const attentionRoutes = [
  {
    name: 'NeedsAttention',
    path: 'needs-attention',
    getComponent: () => AttentionScreen,
    menu: { section: 'leads', icon: 'flame-outline', label: 'attention:title' },
  },
];
