import { readFileSync } from 'node:fs';

import { createClientSearch, createHighlighter } from '../src/index.ts';

// The cases are model-labelled.
const groups = JSON.parse(
  readFileSync(new URL('./search-cases.json', import.meta.url), 'utf8'),
);

describe.each(groups)(
  '$rule: $name',
  ({ matching, nonMatching, ...fields }) => {
    const client = { id: '1', ...fields };
    const search = createClientSearch([client]);

    for (const query of matching) {
      test(`${JSON.stringify(query)} matches`, () => {
        expect(search.find(query)).toHaveLength(1);
      });
    }

    for (const query of nonMatching) {
      test(`${JSON.stringify(query)} does not match`, () => {
        expect(search.find(query)).toEqual([]);
      });
    }

    if (client.phone === '') {
      test('every match has a highlight', () => {
        const hasHighlight = (query) =>
          Object.values(createHighlighter(query)(client))
            .flat()
            .some((run) => run.matched);
        expect(matching.filter(hasHighlight)).toEqual(matching);
      });
    }
  },
);
