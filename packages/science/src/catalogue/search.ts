import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import { getMagnitude, type HistoricEvent } from '@tornado/model/historic-event';
import { normalizeSearchText } from '@tornado/model/search-text';
import { STATE_NAMES } from '@tornado/model/states';
import { MS_PER_DAY } from '@tornado/model/units';
import SearchableMap from 'minisearch/SearchableMap';

import { KNOWN_NAMES } from './known-names.ts';

/** What a match is worth in each field. Prominence adds up to about 20. */
const FIELD_WEIGHTS = { knownName: 40, generatedName: 25, town: 20, detail: 22 };
const PARTIAL_MATCH_FACTOR = 0.8;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TWO_TYPO_WORD_LENGTH = 5;

const IGNORED_WORDS = new Set(['the', 'of', 'near']);
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** For one word, the weight of its best field in each event that has it, by event index. */
type Postings = Map<number, number>;

/** Returns the events that match every word of a query, best first. An empty query matches all. */
export type SearchEvents = (query: string) => HistoricEvent[];

export function createEventSearch(events: readonly HistoricEvent[]): SearchEvents {
  const index = createIndex(events);
  const prominenceScores: Postings = new Map(
    events.map((event, eventIndex) => [eventIndex, getProminence(event)]),
  );

  return (query) => {
    const scores = splitQuery(query).reduce((previousScores, word) => {
      const wordScores = scoreWord(index, word);
      wordScores.forEach((score, eventIndex) => {
        const previousScore = previousScores.get(eventIndex);
        if (previousScore === undefined) wordScores.delete(eventIndex);
        else wordScores.set(eventIndex, previousScore + score);
      });
      return wordScores;
    }, prominenceScores);
    return [...scores]
      .sort((first, second) => second[1] - first[1] || second[0] - first[0])
      .map((entry) => events[entry[0]]!);
  };
}

function splitQuery(query: string): string[] {
  return normalizeSearchText(query)
    .replace(/\bcategory\b/g, 'cat')
    .replace(/\b(ef|f|cat) (\d)\b/g, '$1$2')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .split(' ')
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word));
}

function scoreWord(index: SearchableMap<Postings>, word: string): Postings {
  const scores: Postings = new Map();
  for (const [term, postings] of findTerms(index, word)) {
    const factor = term === word ? 1 : PARTIAL_MATCH_FACTOR;
    postings.forEach((weight, eventIndex) =>
      scores.set(eventIndex, Math.max(weight * factor, scores.get(eventIndex) ?? 0)),
    );
  }
  return scores;
}

/** Terms that start with `word` or, only if there are none, that differ from it by a typo. */
function findTerms(index: SearchableMap<Postings>, word: string): [string, Postings][] {
  const completions = [...index.atPrefix(word)];
  if (completions.length > 0 || word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word))
    return completions;
  // Two swapped letters count as two edits.
  const maxEditCount = word.length >= MIN_TWO_TYPO_WORD_LENGTH ? 2 : 1;
  return [...index.fuzzyGet(word, maxEditCount)].map(([term, [postings]]) => [term, postings]);
}

function createIndex(events: readonly HistoricEvent[]): SearchableMap<Postings> {
  const postingsByWord = new Map<string, Postings>();
  // Most texts repeat, such as a state's name, and normalizing them is the main cost.
  const postingsByText = new Map<string, Postings[]>();

  function getWordPostings(word: string): Postings {
    const postings = postingsByWord.get(word) ?? new Map<number, number>();
    postingsByWord.set(word, postings);
    return postings;
  }

  function addText(text: string, eventIndex: number, weight: number): void {
    let textPostings = postingsByText.get(text);
    if (!textPostings) {
      textPostings = splitQuery(text).map(getWordPostings);
      postingsByText.set(text, textPostings);
    }
    for (const postings of textPostings) postings.set(eventIndex, weight);
  }

  // Fields are added in rising weight, so a word that is in several keeps the highest.
  events.forEach((event, eventIndex) => {
    for (const town of event.nearbyTowns) addText(town, eventIndex, FIELD_WEIGHTS.town);
    for (const detail of listDetails(event)) addText(detail, eventIndex, FIELD_WEIGHTS.detail);
    const hasKnownName = event.id in KNOWN_NAMES || /^(Hurricane|Typhoon) /.test(event.name);
    addText(
      event.name,
      eventIndex,
      hasKnownName ? FIELD_WEIGHTS.knownName : FIELD_WEIGHTS.generatedName,
    );
  });
  return SearchableMap.from(postingsByWord) as SearchableMap<Postings>;
}

function listDetails(event: HistoricEvent): string[] {
  const { type, rating, states } = event;
  return [
    type === 'tornado' ? 'tornadoes' : `${type}s`,
    rating,
    ...listDates(event).flatMap((date) => [
      date.slice(0, 4),
      MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '',
      String(Number(date.slice(8))),
    ]),
    ...states.map((state) => `${state} ${STATE_NAMES[state] ?? ''}`),
  ];
}

function listDates(event: HistoricEvent): string[] {
  if (event.type !== 'outbreak') return [event.date];
  const dates: string[] = [];
  for (
    let dayMs = Date.parse(event.date);
    dayMs <= Date.parse(event.endDate);
    dayMs += MS_PER_DAY
  ) {
    dates.push(new Date(dayMs).toISOString().slice(0, 10));
  }
  return dates;
}

/** Orders equal matches by how likely each is to be the one that was meant. */
function getProminence(event: HistoricEvent): number {
  const deathCount = 'deathCount' in event ? (event.deathCount ?? 0) : 0;
  return (
    (getMagnitude(event) ?? 0) + Math.log2(1 + deathCount) + (findFeaturedStorm(event.id) ? 6 : 0)
  );
}
