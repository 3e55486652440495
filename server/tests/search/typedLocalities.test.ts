import { describe, expect, it } from 'vitest';
import { parseFilters } from './parseFilters.js';

describe('localities', () => {
  it.each([
    ['H.S.R. Layout', ['HSR Layout']],
    ['h s r', ['HSR Layout']],
    ['hsrlayout', ['HSR Layout']],
    ['hsr layot', ['HSR Layout']],
    ['hsr sec-2', ['HSR Layout, Sector 2']],
    ['sector 1 hsr', ['HSR Layout, Sector 1']],
    ['HSR Layout, Sector 2', ['HSR Layout, Sector 2']],
    ['koramangla block 5', ['Koramangala, 5th Block']],
    ['koram', ['Koramangala']],
    ['indira nagar', ['Indiranagar']],
    ['indranagar', ['Indiranagar']],
    ['j.p.nagar', ['JP Nagar']],
    ['white feild', ['Whitefield']],
    ['marathalli', ['Marathahalli']],
    ['sarjapur', ['Sarjapur Road']],
    ['hsr or btm', ['HSR Layout', 'BTM Layout']],
    ['hsr btm', ['HSR Layout', 'BTM Layout']],
    ['andheri', ['Andheri East', 'Andheri West']],
    ['andheri west', ['Andheri West']],
    ['andheri (w)', ['Andheri West']],
    ['andheri e', ['Andheri East']],
    ['hsr sector 1 or 2', ['HSR Layout, Sector 1', 'HSR Layout, Sector 2']],
    ['sector 56/57', ['Sector 56', 'Sector 57']],
    ['h s r sector 2', ['HSR Layout, Sector 2']],
    ['dlf phase iii', ['DLF Phase 3']],
    ['electronic city phase i', ['Electronic City, Phase 1']],
    ['salt lake sector 3', ['Salt Lake, Sector III']],
    ['saket block d', ['Saket, D Block']],
    ['sector56', ['Sector 56']],
    ['dlf ph 3', ['DLF Phase 3']],
    ['east of kailash', ['East of Kailash']],
    ['t nagar', ['T. Nagar']],
    ['south extension', ['South Extension']],
  ])('reads %j as %j', (text, localities) => {
    expect(parseFilters(text)).toEqual({ localities });
  });

  it.each(['sector 58', 'sector 5', 'hbr layout', 'vijayanagar', 'malad east', 'malad e'])(
    'takes no other locality for %j',
    (text) => {
      expect(parseFilters(text)).toEqual({ q: text });
    }
  );

  it.each([
    ['hsr sector 9', 'HSR Layout', 'sector 9'],
    ['hsr 4th block', 'HSR Layout', '4th block'],
    ['salt lake sector v', 'Salt Lake', 'sector v'],
    ['saket c block', 'Saket', 'c block'],
  ])('keeps the unknown part of %j as text', (text, locality, q) => {
    expect(parseFilters(text)).toEqual({ localities: [locality], q });
  });

  it.each([
    [10, ['Whitefield']],
    [11, undefined],
  ])('reads a name that starts at word %i as %j', (position, localities) => {
    const text = `${'quiet '.repeat(position - 1)}whitefield`;

    expect(parseFilters(text).localities).toEqual(localities);
  });
});
