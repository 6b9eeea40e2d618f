import { parseArgs } from 'node:util';
import { FREE_PER_MONTH, PACK_CREDITS } from '@contract/limits';
import { BALANCE } from '@/i18n/balance';
import { balanceOf } from '@/services/billing/balance';
import { readSettings } from '../launcher/settings';
import { connectStack, type IdentityState, type StackControls } from '../stack';
import { runCommand } from './run-command';

interface Change {
  help: string;
  apply: (stack: StackControls, identity: () => string) => Promise<unknown>;
}

function toState(help: string, state: IdentityState): Change {
  return { help, apply: (stack, identity) => stack.setIdentity(identity(), state) };
}

const CHANGES = new Map<string, Change>([
  ['plus', toState('An unused Plus subscription', { plus: {} })],
  ['lapsed', toState('A Plus subscription that has just ended', { plus: { expiresAt: new Date() } })],
  ['pack', toState(`${PACK_CREDITS} pack credits`, { packCredits: PACK_CREDITS })],
  [
    'out-of-credits',
    toState('Nothing left of any kind', { freeUsed: FREE_PER_MONTH, packCredits: 0, plus: null }),
  ],
  ['next-month', { help: 'The month has turned', apply: (stack, identity) => stack.nextMonth(identity()) }],
  [
    'reset',
    toState('The balance of a new user', { freeUsed: 0, packCredits: 0, lateRefunds: 0, plus: null }),
  ],
  ['pause', { help: 'The kill switch, for everyone', apply: (stack) => stack.setGenerationEnabled(false) }],
  ['resume', { help: 'Undoes pause', apply: (stack) => stack.setGenerationEnabled(true) }],
]);

const USAGE = `Usage: npm run identity -- [--id LAST4] STATE...

${[...CHANGES].map(([name, { help }]) => `  ${name.padEnd(16)}${help}`).join('\n')}

It acts on the identity that last called the local server, or on the one whose id ends as Settings shows.`;

async function findIdentity(stack: StackControls, ending: string | undefined): Promise<string | null> {
  if (ending === undefined) return stack.latestIdentity();
  const end = ending.trim().toLowerCase();
  const found =
    await stack.sql`select anon_id from private.accounts where right(anon_id::text, ${end.length}) = ${end}`;
  if (found.length !== 1) throw new Error(`${found.length || 'No'} local identities end in "${ending}".`);
  return found[0].anon_id;
}

await runCommand(async ({ onExit }) => {
  const options = { id: { type: 'string' }, help: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (values.help || positionals.length === 0) return console.log(USAGE);
  const changes = positionals.map((name) => {
    const change = CHANGES.get(name.toLowerCase());
    if (!change) throw new Error(`There is no state "${name}".\n\n${USAGE}`);
    return change;
  });

  const { backend } = readSettings();
  if (backend.kind === 'hosted')
    throw new Error('The settings name a hosted project. This is for a local stack only.');
  const stack = await connectStack(backend.port);
  onExit(stack.close);

  const anonId = await findIdentity(stack, values.id);
  function identity(): string {
    if (!anonId) throw new Error('There is no identity yet. Open the app and choose Agree first.');
    return anonId;
  }
  for (const { apply } of changes) await apply(stack, identity);

  if (anonId)
    console.log(
      `Identity …${anonId.slice(-4)}: ${BALANCE.en.summary(balanceOf(await stack.quotaOf(anonId)))}`,
    );
  console.log(`Done: ${positionals.join(', ')}. Open Home or the Store to see it.`);
});
