import { z } from 'zod';
import type { LanguageModel, ModelQuestion } from './LanguageModel.ts';

const MAX_TOKENS = 1_200;

// Any other finish reason means that the answer was cut short or filtered.
const completionSchema = z.object({
  choices: z.tuple([z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) })]),
});

export interface ModelSettings {
  baseUrl: string;
  name: string;
  takesImages: boolean;
  timeoutMs: number;
}

/** A model behind the `/chat/completions` route of llama.cpp, Ollama or vLLM. */
export class ChatCompletionsModel implements LanguageModel {
  readonly name: string;
  readonly takesImages: boolean;
  private readonly url: string;
  private readonly timeoutMs: number;

  constructor({ baseUrl, name, takesImages, timeoutMs }: ModelSettings) {
    this.name = name;
    this.takesImages = takesImages;
    this.url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;
    this.timeoutMs = timeoutMs;
  }

  async ask<Answer>(question: ModelQuestion<Answer>): Promise<Answer | null> {
    try {
      const response = await fetch(this.url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(this.requestFor(question)),
        redirect: 'error',
        signal: AbortSignal.timeout(this.timeoutMs),
      });
      const { choices } = completionSchema.parse(await response.json());
      return response.ok ? question.answer.parse(JSON.parse(choices[0].message.content)) : null;
    } catch {
      // These errors can quote the answer, and so the ad: they go no further.
      return null;
    }
  }

  private requestFor({ name, instructions, data, photo, answer }: ModelQuestion<unknown>): object {
    const schema = z.toJSONSchema(answer);
    const text = JSON.stringify(data);
    // Ollama drops the first parts of a prompt that is too long, so the text goes last.
    const content = photo
      ? [
          { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` } },
          { type: 'text', text },
        ]
      : text;
    return {
      model: this.name,
      temperature: 0,
      max_tokens: MAX_TOKENS,
      // Thinking would use up the tokens. The first switch is for llama.cpp and vLLM, the second for Ollama.
      chat_template_kwargs: { enable_thinking: false },
      reasoning_effort: 'none',
      response_format: { type: 'json_schema', json_schema: { name, schema } },
      messages: [
        // llama.cpp enforces the schema without showing it to the model.
        { role: 'system', content: `${instructions}\nAnswer with JSON that fits this schema: ${JSON.stringify(schema)}` },
        { role: 'user', content },
      ],
    };
  }
}
