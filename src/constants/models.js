// requestOptions is merged into the body of a report request.
// docs/provider.md derives each costLabel from the published prices.
export const MODELS = [
  {
    id: 'claude-sonnet-5-6',
    label: 'Best quality',
    name: 'Claude Sonnet 5.6',
    costLabel: 'About 3¢ a report',
    // This model rejects any request that disables thinking.
    requestOptions: { output_config: { effort: 'low' } },
  },
  {
    id: 'claude-haiku-5-5',
    label: 'Fastest',
    name: 'Claude Haiku 5.5',
    costLabel: 'About 0.1¢ a report',
    requestOptions: {
      thinking: { type: 'disabled' },
      output_config: { effort: 'low' },
    },
  },
];

export const DEFAULT_MODEL_ID = MODELS[0].id;
