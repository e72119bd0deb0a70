import { z } from 'zod';
import { StartupError } from '../../StartupError.ts';
import { ChatCompletionsModel } from './ChatCompletionsModel.ts';
import type { LanguageModel } from './LanguageModel.ts';

const settingsSchema = z.object({
  LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }),
  LANGUAGE_MODEL_NAME: z.string().min(1),
  LANGUAGE_MODEL_IMAGES: z.stringbool().default(false),
  // Leaves time for the page fetch and the built-in report inside the 90 s.
  LANGUAGE_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(75_000).default(20_000),
});

export function configuredModel(env: Record<string, string | undefined>): LanguageModel | null {
  if (!env.LANGUAGE_MODEL_URL) return null;
  const { data, error } = settingsSchema.safeParse(env);
  if (error) throw new StartupError(`The language model's settings are wrong:\n${z.prettifyError(error)}`);
  return new ChatCompletionsModel({
    baseUrl: data.LANGUAGE_MODEL_URL,
    name: data.LANGUAGE_MODEL_NAME,
    takesImages: data.LANGUAGE_MODEL_IMAGES,
    timeoutMs: data.LANGUAGE_MODEL_TIMEOUT_MS,
  });
}
