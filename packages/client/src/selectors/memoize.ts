import type { StoryView } from '../types';

interface Computation<Inputs, Result> {
  inputs: Inputs;
  result: Result;
}

/** Shared, so that an empty result keeps its identity. */
export const EMPTY_LIST: readonly never[] = [];

function areListsEqual(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Returns `previous` when it holds the same items as `next`. */
export function reuseList<T>(previous: readonly T[] | undefined, next: readonly T[]): readonly T[] {
  return previous && areListsEqual(previous, next) ? previous : next;
}

/** Replaces each item of `next` by the item of `previous` that has its key and property values. */
export function reuseItems<T extends object>(
  previous: readonly T[] | undefined,
  next: readonly T[],
  getKey: (item: T) => string,
): readonly T[] {
  const previousItems = new Map(previous?.map((item) => [getKey(item), item]));
  const items = next.map((item) => {
    const match = previousItems.get(getKey(item));
    return match && areListsEqual(Object.values(match), Object.values(item)) ? match : item;
  });
  return reuseList(previous, items);
}

/**
 * Memoizes `compute` on the identity of each input, and passes it the previous computation to
 * patch. The cache key is `view.actor`, which is one object for as long as a story is open.
 */
export function createSelector<
  const Inputs extends readonly unknown[],
  Result,
  Arguments extends unknown[] = [],
>(
  getInputs: (view: StoryView, ...selectorArguments: Arguments) => Inputs,
  compute: (inputs: Inputs, previousResult?: Result, previousInputs?: Inputs) => Result,
): (view: StoryView, ...selectorArguments: Arguments) => Result {
  const computations = new WeakMap<object, Computation<Inputs, Result>>();
  return (view, ...selectorArguments) => {
    const inputs = getInputs(view, ...selectorArguments);
    const previous = computations.get(view.actor);
    if (previous && areListsEqual(previous.inputs, inputs)) return previous.result;
    const result = compute(inputs, previous?.result, previous?.inputs);
    computations.set(view.actor, { inputs, result });
    return result;
  };
}
