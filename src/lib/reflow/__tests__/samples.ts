/** Prose that is wrapped at 50 columns, one entry a paragraph. */
export const WRAPPED_PARAGRAPHS = [
  [
    'The ferry left the harbor an hour before dawn, and',
    'nobody on the quay could say who had paid for the',
    'crossing or why the lamps had been put out so very',
    'early.',
  ],
  ['“Is she aboard?” asked the clerk.'],
  [
    'Ida had counted the trunks twice over by candle.',
    'She had written the number on the back of her hand',
    'and had washed it off again without thinking, as',
    'she washed off most things.',
  ],
];

export const WRAPPED_PROSE = WRAPPED_PARAGRAPHS.map((lines) => lines.join('\n')).join('\n\n');
export const JOINED_PROSE = WRAPPED_PARAGRAPHS.map((lines) => lines.join(' ')).join('\n\n');

export const STANZA = [
  '  The tide goes out,',
  '  The gulls come down.',
  '    And no one asks',
  '  What left the town.',
].join('\n');

/** Verse whose lines are as long and as even as wrapped prose. */
export const LONG_LINED_STANZA = [
  'Down the quay the lamps were failing one by one',
  'While the ferry, black and patient, took the tide',
  'And the clerk who sold the tickets watched it run',
  'Till the water closed again from side to side.',
].join('\n');
