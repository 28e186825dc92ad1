import { createMeaningView } from './meaning-view';
import type { ExplanationView, MeaningView, RelatedWordView, WordDetailView } from './view-model';

type MeaningMapper = (meaning: MeaningView) => MeaningView;

export function mapViewMeanings(view: ExplanationView, mapMeaning: MeaningMapper): ExplanationView {
  const items = view.items.map((item) =>
    item.kind === 'word' ? { ...item, meaning: mapMeaning(item.meaning) } : item,
  );
  return { ...view, items };
}

export function mapDetailMeanings(
  detail: WordDetailView,
  mapMeaning: MeaningMapper,
): WordDetailView {
  const mapWord = (word: RelatedWordView) => ({ ...word, meaning: mapMeaning(word.meaning) });
  const senses = detail.senses.map((sense) => ({ ...sense, meaning: mapMeaning(sense.meaning) }));
  return { ...detail, senses, parts: detail.parts.map(mapWord) };
}

export function listViewMeanings({ items }: ExplanationView): MeaningView[] {
  return items.flatMap((item) => (item.kind === 'word' ? item.meaning : []));
}

export function listDetailMeanings({ senses, parts }: WordDetailView): MeaningView[] {
  return [...senses, ...parts].map(({ meaning }) => meaning);
}

/** `translations` maps the text of a machine request to the model's output. */
export function createMachineMeaningMapper(
  translations: Map<string, string>,
  machineNote: string,
): MeaningMapper {
  return (meaning) => {
    const { machineRequest } = meaning;
    const text = machineRequest && translations.get(machineRequest.text);
    if (!text) return meaning;
    return createMeaningView(text, machineRequest.to, {
      note: machineNote,
      isMachineTranslated: true,
    });
  };
}
