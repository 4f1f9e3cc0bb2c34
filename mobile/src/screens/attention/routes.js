import AttentionScreen from './AttentionScreen.js';

export const attentionRoutes = [
  {
    name: 'NeedsAttention',
    path: 'needs-attention',
    component: AttentionScreen,
    menu: { section: 'leads', icon: 'flame-outline', label: 'attention:title' },
  },
];
