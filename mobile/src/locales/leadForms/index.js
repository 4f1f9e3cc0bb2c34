import en from './en.json';
import es from './es.json';
import hi from './hi.json';

export default { en, es, hi };
