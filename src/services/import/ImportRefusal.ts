import { REFUSALS } from '../../constants/messages/importing';
import { ExplainedError } from '../../types/errors';
import type { RefusalCause } from '../../types/importing';

export class ImportRefusal extends ExplainedError {
  readonly code: RefusalCause;

  constructor(reason: keyof typeof REFUSALS, options?: ErrorOptions) {
    super(REFUSALS[reason].message, options);
    this.code = REFUSALS[reason].cause;
  }
}
