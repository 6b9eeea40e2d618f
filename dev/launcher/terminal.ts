import { styleText } from 'node:util';
import qrCode from 'qrcode-terminal';
import type { AppBackend } from './backend';

function styled(style: 'bold' | 'dim' | 'yellow', text: string): string {
  return process.stdout.isTTY ? styleText(style, text) : text;
}

export function step(doing: string): void {
  console.log(`${styled('dim', `${Math.round(process.uptime())} s`.padStart(5))}  ${doing}…`);
}

export function showReady(port: number, lanHost: string | undefined, { summary, warning }: AppBackend): void {
  const phone = lanHost && `exp://${lanHost}:${port}`;
  console.log(`\n${styled('bold', 'Forelock is ready.')}\n`);
  if (phone) qrCode.generate(phone, { small: true }, console.log);
  console.log(`  Web      ${styled('bold', `http://localhost:${port}`)}`);
  console.log(
    phone
      ? `  Phone    ${phone} (scan the code to open it in Expo Go, on the same network)`
      : '  Phone    this computer is on no network. Join one, or set FORELOCK_LAN_HOST.',
  );
  console.log(`  Server   ${summary}\n`);
  if (warning) console.log(`${styled('yellow', warning)}\n`);
  console.log(styled('dim', 'Press Ctrl-C to stop.\n'));
}
