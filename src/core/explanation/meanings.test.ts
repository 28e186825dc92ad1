import { packByteTable } from '../../engine/dictionary/byte-table';
import { Glossary } from '../../engine/dictionary/glossary';
import { getSenseMeaning } from './meanings';

function getKoreanMeaning(source, glosses) {
  const createGlossary = (gloss = '') =>
    new Glossary(packByteTable([packByteTable([gloss]), '{}']));
  const dictionary = {
    language: 'ko',
    glossary: createGlossary(glosses.ko),
    fallbackGlossaries: { ja: createGlossary(glosses.ja), en: createGlossary(glosses.en) },
  };
  return getSenseMeaning({ id: 0, thai: 'แมว', source }, 0, dictionary);
}

test('a gloss in the explanation language needs no model', () => {
  expect(getKoreanMeaning('core', { ko: '고양이', ja: '猫' })).toMatchObject({
    text: '고양이',
    machineRequest: null,
  });
});

test('a core sense without that gloss translates its Japanese gloss', () => {
  expect(getKoreanMeaning('core', { ja: '猫', en: 'cat' }).machineRequest).toEqual({
    text: '猫',
    from: 'ja',
    to: 'ko',
  });
});

test('the English gloss shows, marked as English, until the model answers', () => {
  expect(getKoreanMeaning('core', { ja: '猫', en: 'cat' })).toMatchObject({
    text: 'cat',
    language: 'en',
    note: '영어',
  });
});

test('a news entry without any gloss translates the Thai word', () => {
  expect(getKoreanMeaning('news', {}).machineRequest).toEqual({
    text: 'แมว',
    from: 'th',
    to: 'ko',
  });
});

test('a chip shows the first synonym', () => {
  expect(getKoreanMeaning('core', { ko: '고양이 (동물; 반려); 괭이' }).shortText).toBe(
    '고양이 (동물; 반려)',
  );
});
