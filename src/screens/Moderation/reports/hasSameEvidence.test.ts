import {
  buildReportEvidence,
  buildSnapshot,
} from '../../../../dev/api/fixtures/moderation';
import {hasSameEvidence} from './hasSameEvidence';

const report = buildReportEvidence();

it('ignores the id of a snapshot', () => {
  const snapshot = {...report.snapshot, id: 'another-id'};

  expect(hasSameEvidence(report, {...report, snapshot})).toBe(true);
});

it.each([
  {snapshot: {...report.snapshot, text: 'Edited text'}},
  {context: [buildSnapshot('An earlier message')]},
])('detects a difference in the text or the context (%#)', changes => {
  expect(hasSameEvidence(report, {...report, ...changes})).toBe(false);
});
