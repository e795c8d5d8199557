import type {ReportEvidence} from '../../../services/api/generated/types.gen';

/** Leaves out the snapshot ids, because each report stores its own copies. */
const serializeEvidence = ({snapshot, context}: ReportEvidence): string =>
  JSON.stringify(
    [snapshot, ...context].map(({author, title, text, photos}) => [
      author.displayName,
      title,
      text,
      photos.map(photo => photo.key),
    ]),
  );

export const hasSameEvidence = (
  first: ReportEvidence,
  second: ReportEvidence,
): boolean => serializeEvidence(first) === serializeEvidence(second);
