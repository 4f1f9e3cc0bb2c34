import { fold } from './text.js';

/** The people whose name, email, staff number and team hold every word of the search. */
export function searchPeople(people, search) {
  const words = fold(search).split(' ').filter(Boolean);
  if (words.length === 0) return people;
  return people.filter(({ name, email, staffNumber, teamName }) => {
    const text = fold([name, email, staffNumber, teamName].join(' '));
    return words.every((word) => text.includes(word));
  });
}
