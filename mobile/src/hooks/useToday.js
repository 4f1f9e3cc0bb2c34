import { useFormat } from './useFormat.js';
import { useNow } from './useNow.js';

/** The business's date, which moves on at midnight while a screen stays open. */
export const useToday = () => useFormat().wallClock(useNow()).date;
