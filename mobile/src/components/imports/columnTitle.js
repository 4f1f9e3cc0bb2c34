export const columnTitle = ({ heading, index }, t) =>
  heading || t('imports:columns.numbered', { number: index + 1 });
