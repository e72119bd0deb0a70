import { analyse } from '@analyser/analysis/pipeline';
import { readDossier } from '@analyser/analysis/reading/readDossier';
import type { Analysis, AnalysisInput, Proposals } from '@analyser/analysis/types/analysis';
import { LIMITS } from '@analyser/contract/rules/limits';
import { toCents } from '@analyser/contract/rules/money';
import type { Source } from '@analyser/contract/schemas/finding';
import type { LanguageModel } from '../gateways/language-model/LanguageModel.ts';
import { photoQuestion, rangeQuestion, readingQuestion } from './modelQuestions.ts';

export interface Photo {
  source: Source;
  jpeg: Buffer;
}

type LoadPhotos = () => Promise<Photo[]>;

async function remarksOnPhotos(model: LanguageModel, input: AnalysisInput, loadPhotos: LoadPhotos): Promise<Proposals['photoRemarks']> {
  const latest = model.takesImages ? (await loadPhotos()).slice(-LIMITS.imagesPerEntry) : [];
  const remarks = await Promise.all(
    latest.map(async ({ source, jpeg }) => {
      const answer = await model.ask(photoQuestion(input, jpeg));
      return answer ? { ...answer, source } : [];
    })
  );
  return remarks.flat();
}

/** Runs the built-in analysis, with the proposals of the operator's language model where there is one and it answers. */
export class Assessor {
  constructor(private readonly model: LanguageModel | null) {}

  get asksModel(): boolean {
    return this.model !== null;
  }

  async assess(input: AnalysisInput, loadPhotos: LoadPhotos): Promise<Analysis> {
    const { model } = this;
    const builtIn = analyse(input);
    if (!model) return builtIn;

    const { passages } = readDossier(input.ad, input.entries);
    const [reading, prices, photoRemarks] = await Promise.all([
      model.ask(readingQuestion(passages)),
      builtIn.wantsRange ? model.ask(rangeQuestion(input, passages)) : null,
      remarksOnPhotos(model, input, loadPhotos),
    ]);
    const range = prices?.known ? { lowCents: toCents(prices.lowEuros), highCents: toCents(prices.highEuros) } : null;
    return analyse({ ...input, proposals: { modelName: model.name, signals: [], topics: [], ...reading, photoRemarks, range } });
  }
}
