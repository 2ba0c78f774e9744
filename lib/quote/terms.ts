import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { QuoteTerms } from '@/lib/model/quote';
import { nameKey } from '@/lib/parts/stone';
import { readPercent, unlessNone } from '@/lib/units/money';
import { oneLine, readText } from '@/lib/units/text';

import type { QuoteEdit } from './edits';

export const MOST_ALTERNATIVES = 3;

const withTerms = (project: Project, terms: QuoteTerms): Outcome<Project> =>
  accept({ ...project, quoteTerms: { ...project.quoteTerms, ...terms } });

export const setDiscount =
  (typed: string): QuoteEdit =>
  (project) =>
    andThen(unlessNone(typed, readPercent(typed, 'a discount')), (discountPercent) =>
      withTerms(project, { discountPercent }),
    );

export const setDeposit =
  (typed: string): QuoteEdit =>
  (project) =>
    andThen(unlessNone(typed, readPercent(typed, 'a deposit')), (depositPercent) =>
      withTerms(project, { depositPercent }),
    );

export const hideUnitPrices =
  (hidden: boolean): QuoteEdit =>
  (project) =>
    withTerms(project, { hideUnitPrices: hidden || undefined });

/** The project's own material is no alternative, even if it was one before it was typed there. */
const alternativesBut = ({ quoteTerms, material: own }: Project, material: string): string[] =>
  (quoteTerms?.alternatives ?? []).filter(
    (other) => ![own, material].some((each) => nameKey(each) === nameKey(other)),
  );

const withAlternatives = (project: Project, materials: string[]): Outcome<Project> =>
  withTerms(project, { alternatives: materials.length > 0 ? materials : undefined });

export const addAlternative =
  (typed: string): QuoteEdit =>
  (project) =>
    andThen(readText(oneLine(typed)), (material) => {
      if (!material) return refuse('Enter a material.');
      if (nameKey(material) === nameKey(project.material))
        return refuse('That is the project’s own material.');
      const others = alternativesBut(project, material);
      return others.length < MOST_ALTERNATIVES
        ? withAlternatives(project, [...others, material])
        : refuse(`A quote shows up to ${MOST_ALTERNATIVES} other materials. Remove one first.`);
    });

export const removeAlternative =
  (material: string): QuoteEdit =>
  (project) =>
    withAlternatives(project, alternativesBut(project, material));

/** The material that it replaces takes its place among the alternatives. */
export const chooseAlternative =
  (material: string): QuoteEdit =>
  (project) =>
    withAlternatives({ ...project, material }, [
      ...(project.material ? [project.material] : []),
      ...alternativesBut(project, material),
    ]);
