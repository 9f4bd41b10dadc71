import { array, number, object, ref, string } from 'yup';
import { MAX_ROI_SCORE, PALETTE_COLOR_COUNT } from '../../constants/limits.js';

export const roiScoreSchema = number()
  .required()
  .integer()
  .min(1)
  .max(MAX_ROI_SCORE);

export const hexSchema = string()
  .required()
  .matches(/^#[0-9A-Fa-f]{6}$/);

/**
 * The conditions under which a normalized report is kept. The user pays for
 * each reply, so the prompt's word budgets and item counts are not among them.
 */
export const reportSchema = object({
  roiScore: roiScoreSchema,
  condition: string().required(),
  strategy: string().required(),
  palette: array(object({ hex: hexSchema })).length(PALETTE_COLOR_COUNT),
  furniture: array().min(1),
  photoTips: array().min(1),
  buyerProfile: string().required(),
  budgetMinUsd: number().required(),
  budgetRecommendedUsd: number().required().min(ref('budgetMinUsd')),
  listingDescription: string().required(),
}).strict();
