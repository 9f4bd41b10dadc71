import { derivePotential } from '../../utils/score.js';
import { tryParseJson } from '../../utils/json.js';
import { ReportError } from './reportError.js';
import { normalizeReport } from './reportNormalization.js';
import { reportSchema } from './reportSchema.js';

/** Removes a code fence, and any other text, around the outermost object. */
function stripCodeFence(replyText) {
  return replyText.slice(
    replyText.indexOf('{'),
    replyText.lastIndexOf('}') + 1,
  );
}

/**
 * Returns the report in the model's complete replyText. Throws a ReportError
 * with errorKind 'notARoom' or 'incompleteReport'.
 */
export function parseReply(replyText) {
  const reply = tryParseJson(stripCodeFence(replyText));
  if (reply?.isRoom === false) {
    throw new ReportError('notARoom');
  }
  const report = normalizeReport(reply?.report);
  if (!reportSchema.isValidSync(report)) {
    throw new ReportError('incompleteReport');
  }
  return {
    ...report,
    potential: report.potential ?? derivePotential(report.roiScore),
  };
}
