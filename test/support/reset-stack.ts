import type { Behaviour } from '../../dev/image-model/control';
import type { Stack } from '../../dev/stack';

/** Undoes whatever one test or scene did to the whole stack. */
export async function resetStack(stack: Stack, behaviour: Behaviour) {
  stack.google.outage = null;
  await Promise.all([
    stack.model.release(),
    stack.model.setBehaviour(behaviour),
    stack.setGenerationEnabled(true),
    stack.setClock(null),
  ]);
}
