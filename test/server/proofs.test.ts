// The verifiers lean on the runtime's cryptography, so they are tried on hosted Supabase's Deno too.
import { after, beforeEach, describe } from 'node:test';

import { attestationTests } from './proofs/attestation';
import { plusTests } from './proofs/plus';
import { purchaseTests } from './proofs/purchases';
import { startHostedDeno } from './support/hosted-deno';
import { forgetUsers, startSuiteStack } from './support/stack';
import { atOnce, signIn } from './support/user';

const stack = await startSuiteStack('proofs');
after(stack.close);
const deno = await startHostedDeno(stack);
after(deno.kill);

const HOSTS = {
  'the local stack': { stack, google: stack.google, users: await atOnce(3, () => signIn(stack)) },
  'Deno 2.1.4': { stack, google: deno.google, users: await atOnce(3, () => signIn(stack, deno.url)) },
};

for (const [name, host] of Object.entries(HOSTS)) {
  describe(`on ${name}`, () => {
    beforeEach(() => {
      host.google.outage = null;
      return forgetUsers(stack);
    });
    attestationTests(host);
    purchaseTests(host);
    plusTests(host);
  });
}
