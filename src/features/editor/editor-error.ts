export type EditorProblem =
  | { code: 'binary' }
  | { code: 'too_large' }
  | { code: 'missing' }
  | { code: 'undecodable'; encoding: string }
  | { code: 'unencodable'; encoding: string; lineNumber: number; character: string };

export class EditorError extends Error {
  readonly problem: EditorProblem;

  constructor(problem: EditorProblem, message: string) {
    super(message);
    this.name = 'EditorError';
    this.problem = problem;
  }
}

export function getProblem(error: unknown): EditorProblem | undefined {
  return error instanceof EditorError ? error.problem : undefined;
}
