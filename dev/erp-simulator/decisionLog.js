import { appendFileSync, existsSync, readFileSync } from 'node:fs';

/** The `createErp` options that keep its decisions in a JSON Lines file across restarts. */
export function openDecisionLog(filePath) {
  const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').split('\n') : [];
  return {
    decisions: lines.filter(Boolean).map((line) => JSON.parse(line)),
    onDecision: (decision) => appendFileSync(filePath, `${JSON.stringify(decision)}\n`),
  };
}
