import * as v from 'valibot';

/** The answer of `flags`, which takes no body. */
export const FlagsSchema = v.object({ generationEnabled: v.boolean() });
export type Flags = v.InferOutput<typeof FlagsSchema>;
