import { validateRows } from './validate';

const CAT_ROW = {
  thai: 'แมว',
  ipa: 'mɛːw',
  pos: 'noun',
  sense: '',
  frequency: '9',
  parts: '',
  classifier: '',
  register: '',
  standard: '',
  ja: '猫',
  en: 'cat',
  zh: '',
  ko: '',
  fr: '',
  de: '',
  es: '',
  source: 'core',
  fileName: 'ม.tsv',
};

function validate(...changes) {
  return validateRows(
    changes.map((change, index) => ({ ...CAT_ROW, location: `ม.tsv:${index + 2}`, ...change })),
  );
}

test('accepts a complete row', () => {
  expect(validate({})).toEqual([]);
});

test('accepts a news row without glosses', () => {
  expect(validate({ source: 'news', fileName: 'news.tsv', ja: '', en: '' })).toEqual([]);
});

test.each([
  [{ ipa: 'maew' }, 'invalid IPA "maew"'],
  [{ pos: 'n' }, 'unknown part of speech "n"'],
  [{ register: 'rude' }, 'unknown register "rude"'],
  [{ frequency: '9.5' }, 'frequency "9.5"'],
  [{ en: '' }, 'missing en gloss'],
  [{ ko: 'cat' }, 'ko gloss "cat" is not in'],
  [{ parts: 'แมว+น้ำ' }, 'parts "แมว+น้ำ" do not concatenate'],
  [{ classifier: 'ตัว' }, 'part or classifier "ตัว" is not a headword'],
  [{ thai: 'เเมว' }, 'headword "เเมว" must be in normalized spelling'],
  [{ fileName: 'ก.tsv' }, 'headword "แมว" belongs in ม.tsv'],
])('rejects %j with its file and line', (change, expectedMessage) => {
  expect(validate(change)[0]).toContain(`ม.tsv:2: ${expectedMessage}`);
});

test('rejects a duplicate sense', () => {
  expect(validate({}, {})).toEqual(['ม.tsv:3: duplicate sense of "แมว", first at ม.tsv:2']);
});

test('rejects senses that are not together', () => {
  expect(validate({}, { thai: 'มด' }, { ja: 'ネコ科', en: 'feline' })).toEqual([
    'ม.tsv:4: the rows of "แมว" must directly follow ม.tsv:2',
  ]);
});
