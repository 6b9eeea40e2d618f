import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import type { Style } from '../types';
import { documentOf, FIELD_BOOSTS, type SearchDocument } from './document';
import { indexTermsOf, isJapanese, wordsOf } from './words';

/** The styles that match what was typed, best first. */
export type StyleSearch = (text: string) => readonly Style[];

const FIELDS = Object.keys(FIELD_BOOSTS);
const FIELDS_FOR_SLIPS = FIELDS.filter((field) => field !== 'everyStyle');
const SHORTEST_SLIP = 3;
const CONNECTORS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'the', 'with', 'ノ']);

function withoutConnectors(words: string[]): string[] {
  const meaningful = words.filter((word) => !CONNECTORS.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

function phraseOf(text: string): string {
  return wordsOf(text).join('');
}

/** One letter wrong, missing or extra, or two neighbours swapped. */
function slipsOf(word: string): Query {
  const swaps = Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
  return {
    combineWith: 'OR',
    prefix: false,
    fields: FIELDS_FOR_SLIPS,
    queries: [{ queries: [word], fuzzy: 1 }, ...swaps],
  };
}

/** Splits a Japanese compound such as メンズパーマ into known parts, each as long as it can be. */
function partsOf(compound: string, isKnown: (word: string) => boolean): string[] | undefined {
  const partsFrom = new Map<number, string[]>([[compound.length, []]]);
  for (let start = compound.length - 1; start >= 0; start--) {
    for (let end = start + 1; end <= compound.length; end++) {
      const head = compound.slice(start, end);
      if (!isKnown(head)) break;
      const rest = partsFrom.get(end);
      if (rest && (head.length > 1 || CONNECTORS.has(head))) partsFrom.set(start, [head, ...rest]);
    }
  }
  return partsFrom.get(0);
}

export async function createSearch(styles: readonly Style[]): Promise<StyleSearch> {
  const vocabulary = new Set<string>();
  const index = new MiniSearch<SearchDocument>({
    fields: FIELDS,
    tokenize: wordsOf,
    processTerm: (word) => {
      const terms = indexTermsOf(word);
      for (const term of terms) vocabulary.add(term);
      return terms;
    },
    searchOptions: {
      boost: FIELD_BOOSTS,
      prefix: true,
      tokenize: (word) => [word],
      processTerm: (word) => word,
    },
  });
  // In slices, so that the keyboard can open while the index is built.
  await index.addAllAsync(styles.map(documentOf));

  const allTerms = ` ${[...vocabulary].join(' ')}`;
  const isKnown = (word: string): boolean => allTerms.includes(` ${word}`);
  const names = styles.map(({ name, ja }) => [name, ja.name].map(phraseOf));
  const aliases = styles.map(({ en, ja }) => [...en.aliases, ...ja.aliases].map(phraseOf));

  /** Only a word that the catalogue does not know is taken for a slip, so "bob" never finds "bow". */
  function queryOf(word: string): Query {
    if (isKnown(word) || word.length < SHORTEST_SLIP || /\d/.test(word)) return word;
    const parts = isJapanese(word) ? partsOf(word, isKnown) : undefined;
    if (!parts) return slipsOf(word);
    return {
      combineWith: 'OR',
      queries: [{ combineWith: 'AND', queries: withoutConnectors(parts) }, slipsOf(word)],
    };
  }

  function resultsOf(words: string[]): SearchResult[] {
    const results = index.search({ combineWith: 'AND', queries: withoutConnectors(words).map(queryOf) });
    // "Bee hive" and "corn rows" are one word each.
    return results.length === 0 && words.length > 1 ? resultsOf([words.join('')]) : results;
  }

  return (text) => {
    if (text.trim() === '') return styles;
    const words = wordsOf(text);
    const phrase = words.join('');
    const exactness = ({ id, terms }: SearchResult): number => {
      if (names[id].includes(phrase)) return 3;
      if (aliases[id].includes(phrase)) return 2;
      return words.every((word) => terms.includes(word)) ? 1 : 0;
    };
    return resultsOf(words)
      .map((result) => ({ style: styles[result.id], rank: exactness(result) }))
      .sort((a, b) => b.rank - a.rank)
      .map(({ style }) => style);
  };
}
