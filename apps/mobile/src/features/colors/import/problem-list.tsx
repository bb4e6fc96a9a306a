import type { PalProblem } from '@tornado/formats/pal/pal-file';

import { Banner } from '../../../ui/banner';

const MAX_LISTED_LINE_COUNT = 20;

/** The lines that an import skipped, and its other problems. */
export function ProblemList({ problems }: { problems: PalProblem[] }) {
  const lineProblems = problems.filter(({ lineNumber }) => lineNumber !== undefined);
  const fileProblems = problems.filter(({ lineNumber }) => lineNumber === undefined);
  const lineCount = lineProblems.length;
  const lines = [
    lineCount === 1 ? '1 line was skipped.' : `${lineCount} lines were skipped.`,
    ...lineProblems.slice(0, MAX_LISTED_LINE_COUNT).map(({ message }) => message),
    ...(lineCount > MAX_LISTED_LINE_COUNT
      ? [`And ${lineCount - MAX_LISTED_LINE_COUNT} more.`]
      : []),
  ];
  return (
    <>
      {lineCount > 0 && <Banner tone="caution" message={lines.join('\n')} />}
      {fileProblems.map(({ code, message }) => (
        <Banner key={code} message={message} />
      ))}
    </>
  );
}
