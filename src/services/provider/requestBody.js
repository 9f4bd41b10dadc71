import { MODELS } from '../../constants/models.js';
import { OUTPUT_SCHEMA } from './outputSchema.js';
import { buildRoomPrompt } from './roomPrompt.js';
import { SYSTEM_PROMPT } from './systemPrompt.js';

// Thinking counts toward max_tokens, so this is several times a report's length.
const MAX_OUTPUT_TOKENS = 8000;

export function buildReportBody({ modelId, photoBase64, roomDetails }) {
  const modelOptions = MODELS.find(({ id }) => id === modelId)?.requestOptions;
  const imageSource = {
    type: 'base64',
    media_type: 'image/jpeg',
    data: photoBase64,
  };
  return {
    ...modelOptions,
    model: modelId,
    max_tokens: MAX_OUTPUT_TOKENS,
    stream: true,
    system: SYSTEM_PROMPT,
    output_config: {
      ...modelOptions?.output_config,
      format: { type: 'json_schema', schema: OUTPUT_SCHEMA },
    },
    messages: [
      {
        role: 'user',
        content: [
          { type: 'image', source: imageSource },
          { type: 'text', text: buildRoomPrompt(roomDetails) },
        ],
      },
    ],
  };
}

export function buildKeyTestBody(modelId) {
  return {
    model: modelId,
    max_tokens: 1,
    messages: [{ role: 'user', content: 'Hi' }],
  };
}
