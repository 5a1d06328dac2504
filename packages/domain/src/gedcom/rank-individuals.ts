import { getYear } from '../dates';
import type { Story } from '../entities';
import { listSearchTerms } from './names';
import type { TreeIndividual } from './parse-family-tree';

const EXACT_TERM_SCORE = 4;
const PREFIX_TERM_SCORE = 2;
/** The score of an equal birth year. Each year of difference subtracts 1. */
const BIRTH_YEAR_SCORE = 3;

function scoreTerm({ searchTerms }: TreeIndividual, term: string): number {
  if (searchTerms.includes(term)) return EXACT_TERM_SCORE;
  return searchTerms.some((searchTerm) => searchTerm.startsWith(term)) ? PREFIX_TERM_SCORE : 0;
}

/** Sorts `individuals` by their likeness to the story's subject. Ties keep their order. */
export function rankIndividuals(
  individuals: readonly TreeIndividual[],
  { subjectName, subjectBirthDate }: Pick<Story, 'subjectName' | 'subjectBirthDate'>,
): TreeIndividual[] {
  const terms = listSearchTerms(subjectName);
  const scoreBirthYear = ({ birthYear }: TreeIndividual) =>
    birthYear === null || subjectBirthDate === null
      ? 0
      : Math.max(
          BIRTH_YEAR_SCORE - Math.abs(birthYear - getYear({ date: subjectBirthDate })),
          -BIRTH_YEAR_SCORE,
        );
  return individuals
    .map((individual) => ({
      individual,
      score: terms.reduce(
        (sum, term) => sum + scoreTerm(individual, term),
        scoreBirthYear(individual),
      ),
    }))
    .sort((left, right) => right.score - left.score)
    .map(({ individual }) => individual);
}

/** Keeps the individuals who have a name starting with each word of `query`. */
export function filterIndividuals(
  individuals: readonly TreeIndividual[],
  query: string,
): TreeIndividual[] {
  const terms = listSearchTerms(query);
  return individuals.filter((individual) => terms.every((term) => scoreTerm(individual, term) > 0));
}
